import { TextInput } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/lib/services/scanner';

function ScannerView({ onScan }: ScannerViewProps) {
  return (
    <TextInput
      aria-label="Code in view"
      placeholder="Stand-in camera: paste a code"
      placeholderTextColor="lightgray"
      className="mt-auto p-4 text-center text-white"
      onChangeText={onScan}
    />
  );
}

/** Typed text counts as a scanned code. Set `isAllowed` to false for a denied permission. */
export function createFakeScanner() {
  const scanner: Scanner & { isAllowed: boolean } = {
    isAllowed: true,
    requestPermission: async () => scanner.isAllowed,
    hasPermission: async () => scanner.isAllowed,
    ScannerView,
  };
  return scanner;
}
