import { useMemo, useState } from 'react';

import { useStorePhotos } from '@/hooks/photos/useStorePhotos';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { runOperations } from '@/lib/domain/assistant/operations';
import { previewOperations } from '@/lib/domain/assistant/preview';
import { findOwnerName } from '@/lib/domain/photos/selectors';
import type { TemporaryImage } from '@/lib/services/images';
import type { AiCommand } from '@/lib/store/assistantHistory';

import { useAssistantHistory } from './useAssistantHistory';

/** The live preview of a command's operations, and the keeper's decision on them. */
export function useProposal(
  command: AiCommand,
  requestPhotos: (ownerName?: string) => Promise<TemporaryImage[]>
) {
  const records = useAllRecords();
  const { generateId } = useServices();
  const { currency, formatCount } = useFormat();
  const history = useAssistantHistory();
  const storePhotos = useStorePhotos();
  const runCommand = useCommand({ isSingleUse: true });
  const [excludedIndexes, setExcludedIndexes] = useState<ReadonlySet<number>>(new Set());

  const { valid, dropped } = useMemo(() => {
    const proposal = { operations: command.proposedOps, excludedIndexes, currency };
    return previewOperations(records, proposal, { now: new Date(), generateId });
  }, [records, command, excludedIndexes, currency, generateId]);
  const operations = valid
    .filter((preview) => preview.isIncluded)
    .map(({ operation }) => operation);

  function toggleOperation(index: number) {
    setExcludedIndexes((current) => {
      const next = new Set(current);
      return next.delete(index) ? next : next.add(index);
    });
  }

  /** Resolves with false, having changed nothing, if a photo is not chosen or the commit fails. */
  async function confirmProposal(): Promise<boolean> {
    const imageLists: TemporaryImage[][] = [];
    for (const operation of operations) {
      const needsPhotos = operation.op === 'attachPhoto';
      const images = needsPhotos ? await requestPhotos(findOwnerName(records, operation)) : [];
      if (needsPhotos && images.length === 0) return false;
      imageLists.push(images);
    }
    const changes = await storePhotos(imageLists.flat(), (storedPhotos) => {
      const remainingPhotos = [...storedPhotos];
      const inputs = operations.map((operation, index) => ({
        operation,
        currency,
        photos: remainingPhotos.splice(0, imageLists[index]?.length ?? 0),
      }));
      const message = `Saved ${formatCount(operations.length, 'change')}`;
      return runCommand(runOperations, inputs, { message });
    });
    if (changes) void history.saveCommand({ ...command, status: 'applied' });
    return changes !== null;
  }

  return {
    valid,
    dropped,
    includedCount: operations.length,
    toggleOperation,
    confirmProposal,
    rejectProposal: () => void history.saveCommand({ ...command, status: 'rejected' }),
  };
}
