import type { ComponentType } from 'react';

export interface ScannerViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Scanner {
  /** Prompts if the OS still allows it, and resolves with whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** The camera's picture, filling its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
