import { useNavigation } from '@react-navigation/native';

import { useCommand } from '@/hooks/useCommand';
import { closeBrood, deleteBrood, reopenBrood } from '@/lib/domain/breeding/commands';
import { addFryToStock } from '@/lib/domain/breeding/fry';
import type { Brood, BreedingEvent } from '@/lib/domain/schemas';

export function useBroodActions({ id: broodId, tankId }: Brood) {
  const navigation = useNavigation();
  const runCommand = useCommand();
  return {
    logEvent: (breedingEvent: BreedingEvent) =>
      navigation.navigate('LogEntryForm', { tankId, broodId, breedingEvent }),
    addFry: (fryText: string) =>
      runCommand(addFryToStock, { broodId }, { message: `Added ${fryText} to stock` }),
    closeAsDone: () => runCommand(closeBrood, { broodId }, { message: 'Brood closed' }),
    closeAsFailed: () =>
      runCommand(closeBrood, { broodId, failed: true }, { message: 'Brood closed as failed' }),
    reopenClosed: () => runCommand(reopenBrood, { broodId }, { message: 'Brood reopened' }),
    async deleteAndLeave() {
      const message = 'Brood and its entries deleted';
      if (await runCommand(deleteBrood, { broodId }, { message })) navigation.goBack();
    },
  };
}
