import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/lib/services/scanner';

function ScannerView({ onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export function createScanner(): Scanner {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    ScannerView,
  };
}
