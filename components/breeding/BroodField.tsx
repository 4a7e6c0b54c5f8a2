import { AppText } from '@/components/ui/AppText';
import { SelectField } from '@/components/ui/SelectField';
import { describeProgress, getBroodName } from '@/hooks/breeding/wording';
import { useToday } from '@/hooks/logs/useToday';
import { getTankName } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import {
  findMatchingBrood,
  listCandidateBroods,
  type Observation,
} from '@/lib/domain/breeding/matching';
import { findBrood } from '@/lib/domain/breeding/selectors';
import { getStartDate } from '@/lib/domain/breeding/timeline';
import { joinDetails } from '@/lib/utils/text';

import { SecondParentField } from './ParentFields';

/** `broodId` is undefined until the keeper chooses, and null for a new brood. */
export interface BroodChoice {
  broodId?: string | null;
  secondGroupId?: string | null;
}

interface BroodFieldProps {
  observation: Observation;
  value: BroodChoice;
  onChange: (choice: BroodChoice) => void;
}

/** Shows the brood that a breeding entry will be saved in, and lets the keeper choose another. */
export function BroodField({ observation, value, onChange }: BroodFieldProps) {
  const format = useFormat();
  const today = useToday();
  const records = useAllRecords();
  const { groupId, entryId } = observation;
  const selectedBrood =
    value.broodId === undefined
      ? findMatchingBrood(records, observation)
      : findBrood(records, value.broodId);
  const savedBrood = findBrood(
    records,
    (entryId && records.logEntry.get(entryId)?.broodId) || null
  );
  const keptBroods = [selectedBrood, savedBrood].filter(
    (brood) => brood === selectedBrood || !groupId || brood?.parentGroupIds.includes(groupId)
  );
  const broods = [...new Set([...listCandidateBroods(records, observation), ...keptBroods])].filter(
    (brood) => brood !== undefined
  );

  if (groupId === null && broods.length === 0) {
    return <AppText variant="meta">Choose the parents to follow this as a brood.</AppText>;
  }

  const options = broods.map((brood) => ({
    value: brood.id,
    label: joinDetails(
      brood.closed ? 'Closed' : describeProgress(records, brood, today, format),
      getTankName(records, brood.tankId)
    ),
    detail: joinDetails(
      getBroodName(records, brood),
      format.formatDay(getStartDate(records, brood))
    ),
  }));
  return (
    <>
      <SelectField
        label="Brood"
        options={[...options, { value: null, label: groupId ? 'New brood' : 'No brood' }]}
        value={selectedBrood?.id ?? null}
        onChange={(broodId) => onChange({ broodId })}
      />
      {!selectedBrood && groupId !== null && (
        <SecondParentField
          groupId={groupId}
          secondGroupId={value.secondGroupId ?? null}
          onChange={(secondGroupId) => onChange({ broodId: null, secondGroupId })}
        />
      )}
    </>
  );
}
