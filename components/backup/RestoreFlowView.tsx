import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/ui/Screen';
import type { RestoreFlow } from '@/hooks/backup/useRestoreFlow';

import { RestoreErrorBanner } from './RestoreErrorBanner';
import { RestorePreviewView } from './RestorePreviewView';
import { TaskProgressCard } from './TaskProgressCard';

interface RestoreFlowViewProps {
  flow: RestoreFlow;
  onRestored?: () => void;
  /** Shown until a backup is chosen. */
  children: ReactNode;
}

/** The body of a screen that restores. It uses no navigator, because recovery has none. */
export function RestoreFlowView({ flow, onRestored, children }: RestoreFlowViewProps) {
  if (flow.status) {
    return (
      <ScreenScrollView key="progress">
        <TaskProgressCard status={flow.status} onCancel={flow.cancelTask} />
      </ScreenScrollView>
    );
  }
  if (flow.preview) {
    return <RestorePreviewView flow={flow} preview={flow.preview} onRestored={onRestored} />;
  }
  return (
    <ScreenScrollView key="sources">
      <RestoreErrorBanner error={flow.error} />
      {children}
    </ScreenScrollView>
  );
}
