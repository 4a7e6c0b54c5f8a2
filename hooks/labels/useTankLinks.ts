import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { parseTankLink } from '@/lib/domain/labels/tankLink';

/** Opens the tank of a label that the phone's own camera scanned, over whatever is on screen. */
export function useTankLinks(): void {
  const { links } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      links.subscribe((url) => {
        const tankId = parseTankLink(url);
        if (tankId) navigation.dispatch(StackActions.push('TankDetail', { tankId }));
      }),
    [links, navigation]
  );
}
