import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { ScanLabelScreen } from './ScanLabelScreen';
import { TankLabelsScreen } from './TankLabelsScreen';

export type LabelsRoutes = {
  TankLabels: { tankIds?: string[] } | undefined;
  ScanLabel: undefined;
};

export const LABELS_SCREENS: ScreenDefinitions<LabelsRoutes> = {
  TankLabels: { component: TankLabelsScreen, presentation: 'detail' },
  ScanLabel: { component: ScanLabelScreen, presentation: 'form' },
};
