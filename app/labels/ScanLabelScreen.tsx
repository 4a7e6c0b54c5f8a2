import { selectionAsync } from 'expo-haptics';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ScanStatus } from '@/components/labels/ScanStatus';
import { FooterBar } from '@/components/ui/FooterBar';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCameraPermission } from '@/hooks/labels/useCameraPermission';
import { useAllRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { resolveScannedCode } from '@/lib/domain/labels/tankLink';

export function ScanLabelScreen({ navigation }: ScreenProps<'ScanLabel'>) {
  const { scanner, openSystemSettings } = useServices();
  const records = useAllRecords();
  const isGranted = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [scannedText, setScannedText] = useState<string>();
  const hasFoundTank = useRef(false);
  const pickTankAction = {
    label: 'Pick the tank instead',
    onPress: () => navigation.replace('QuickLog'),
  };

  function handleScan(text: string) {
    if (hasFoundTank.current) return;
    const result = resolveScannedCode(records, text);
    if (result.kind !== 'tank') return setScannedText(text);
    hasFoundTank.current = true;
    void selectionAsync();
    navigation.replace('QuickLog', { tankId: result.tank.id });
  }

  return (
    <Screen>
      <ScreenHeader leading="close" eyebrow="Quick log" title="Scan a label" />
      {isGranted === false || hasCameraFailed ? (
        <ScreenScrollView>
          {hasCameraFailed ? (
            <MessageView
              kind="error"
              icon={CameraOff}
              title="The camera didn’t start"
              message="Another app may be using it."
              action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
              secondaryAction={pickTankAction}
            />
          ) : (
            <MessageView
              kind="permission"
              icon={CameraOff}
              title="Camera access is off"
              message="To scan tank labels, allow Shoalbook to use the camera in your phone’s settings."
              action={{ label: 'Open settings', icon: Settings, onPress: openSystemSettings }}
              secondaryAction={pickTankAction}
            />
          )}
        </ScreenScrollView>
      ) : (
        <>
          <View className="flex-1 bg-black">
            {isGranted && (
              <scanner.ScannerView onScan={handleScan} onError={() => setHasCameraFailed(true)} />
            )}
            <View className="pointer-events-none absolute inset-0 items-center justify-center">
              <View className="size-56 rounded-[28px] border-[3px] border-white" />
            </View>
          </View>
          <FooterBar>
            <ScanStatus
              result={
                scannedText === undefined ? undefined : resolveScannedCode(records, scannedText)
              }
            />
          </FooterBar>
        </>
      )}
    </Screen>
  );
}
