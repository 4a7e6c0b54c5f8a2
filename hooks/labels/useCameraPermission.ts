import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Asks once, and checks again on returning from system settings. Undefined until it is known. */
export function useCameraPermission(): boolean | undefined {
  const { scanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    const saveAnswer = (answer: Promise<boolean>) =>
      answer.then(setIsGranted, () => setIsGranted(false));
    void saveAnswer(scanner.requestPermission());
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void saveAnswer(scanner.hasPermission());
    });
    return () => subscription.remove();
  }, [scanner]);
  return isGranted;
}
