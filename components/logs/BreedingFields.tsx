import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { BroodField } from '@/components/breeding/BroodField';
import { FormChoiceField, FormNumberField, FormSelectField } from '@/components/ui/FormControls';
import { FormSection } from '@/components/ui/FormScreen';
import type { LogEntryControl } from '@/hooks/logs/logEntryForm';
import { useAllRecords } from '@/hooks/useRecords';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { BREEDING_EVENTS } from '@/lib/domain/schemas';
import { findGroup, getGroupName, listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

const EVENT_OPTIONS = BREEDING_EVENTS.map((value) => ({
  value,
  label: BREEDING_EVENT_LABELS[value],
}));

interface BreedingFieldsProps {
  control: LogEntryControl;
  tankId: string;
  /** Stays among the options when it has left the tank or is archived. */
  initialGroupId: string | null | undefined;
  broodId: string | null | undefined;
  onBroodChange: (broodId: string | null | undefined) => void;
}

export function BreedingFields({
  control,
  tankId,
  initialGroupId,
  broodId,
  onBroodChange,
}: BreedingFieldsProps) {
  const records = useAllRecords();
  const [groupId, event] = useWatch({ control, name: ['breedingGroupId', 'breedingEvent'] });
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
      <BroodField tankId={tankId} groupId={groupId} value={broodId} onChange={onBroodChange} />
    </FormSection>
  );
}
