import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type LabelsRoutes = {
  TankLabels: { tankIds?: string[] } | undefined;
  ScanLabel: undefined;
};

export const LABELS_SCREENS: ScreenDefinitions<LabelsRoutes> = {};
