import { useRuntime } from '@/hooks/useRuntime';
import { buildTankLabel } from '@/lib/domain/labels/tankLabel';
import type { Tank } from '@/lib/domain/schemas';
import type { Printing } from '@/lib/services/printing';
import { showToast } from '@/lib/store/feedback';
import { buildLabelSheet, type Paper } from '@/lib/transfer/labelSheet';
import { createTimeSlicer } from '@/lib/utils/scheduling';

export function useLabelPrinting() {
  const { services, recordStore } = useRuntime();
  return async (method: keyof Printing, tanks: readonly Tank[], paper: Paper): Promise<void> => {
    const { records } = recordStore.state.getState();
    const yieldIfDue = createTimeSlicer();
    const labels = [];
    for (const tank of tanks) {
      labels.push(buildTankLabel(records, tank));
      await yieldIfDue();
    }
    try {
      await services.printing[method](buildLabelSheet(labels, paper));
    } catch {
      const message =
        'Couldn’t make the labels. Check that your phone has free space, then try again.';
      showToast({ message, tone: 'error' });
    }
  };
}
