import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { EVENT_OPTIONS } from '@/components/breeding/appearance';
import { BroodField, type BroodChoice } from '@/components/breeding/BroodField';
import { FormChoiceField, FormNumberField, FormSelectField } from '@/components/ui/FormControls';
import { FormSection } from '@/components/ui/FormScreen';
import type { LogEntryControl } from '@/hooks/logs/logEntryForm';
import { useAllRecords } from '@/hooks/useRecords';
import { findGroup, getGroupName, listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

interface BreedingFieldsProps {
  control: LogEntryControl;
  tankId: string;
  entryId: string;
  /** Stays among the options when it has left the tank or is archived. */
  initialGroupId: string | null | undefined;
  broodChoice: BroodChoice;
  onBroodChange: (choice: BroodChoice) => void;
}

export function BreedingFields({
  control,
  tankId,
  entryId,
  initialGroupId,
  broodChoice,
  onBroodChange,
}: BreedingFieldsProps) {
  const records = useAllRecords();
  const [groupId, event, date] = useWatch({
    control,
    name: ['breedingGroupId', 'breedingEvent', 'date'],
  });
  const groupOptions = useMemo(() => {
    const groups = new Set(listActiveGroupsInTank(records, tankId));
    const initialGroup = initialGroupId ? findGroup(records, initialGroupId) : undefined;
    if (initialGroup) groups.add(initialGroup);
    return [
      ...Array.from(groups, (group) => ({
        value: group.id,
        label: getGroupName(group),
        detail: `${group.total} fish`,
      })),
      { value: null, label: 'Not known' },
    ];
  }, [records, tankId, initialGroupId]);

  return (
    <FormSection title="Breeding">
      <FormSelectField
        control={control}
        name="breedingGroupId"
        label="Pair or group"
        options={groupOptions}
      />
      <FormChoiceField
        control={control}
        name="breedingEvent"
        label="Event"
        isRequired
        options={EVENT_OPTIONS}
      />
      <FormNumberField
        control={control}
        name="count"
        label="Count"
        isInteger
        isRequired={event === 'fryCount'}
        placeholder="An estimate is fine"
      />
      <BroodField
        observation={{ tankId, groupId, event, entryId, date: date.toISOString() }}
        value={broodChoice}
        onChange={onBroodChange}
      />
    </FormSection>
  );
}
