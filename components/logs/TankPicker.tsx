import { useMemo, type ReactNode } from 'react';

import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { SelectField } from '@/components/ui/SelectField';
import { useToday } from '@/hooks/logs/useToday';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { formatDaysAgo } from '@/lib/domain/logs/readingText';
import { getLastWaterChangeDate } from '@/lib/domain/logs/selectors';
import { countFishInTank, findRoomOfTank, selectTanks } from '@/lib/domain/tanks/selectors';
import { joinDetails } from '@/lib/utils/text';

interface TankPickerProps {
  tankId: string;
  onChange: (tankId: string) => void;
  accessory?: ReactNode;
}

export function TankPicker({ tankId, onChange, accessory }: TankPickerProps) {
  const records = useAllRecords();
  const format = useFormat();
  const today = useToday();
  const options = useMemo(
    () =>
      selectTanks(records).map((tank) => ({
        value: tank.id,
        label: tank.name,
        // A getter, because only the open list shows it.
        get detail() {
          const changeDate = getLastWaterChangeDate(records, tank.id);
          return joinDetails(
            findRoomOfTank(records, tank)?.name,
            changeDate && `Changed ${formatDaysAgo(format, changeDate, today)}`
          );
        },
        leading: (
          <RecordThumbnail
            ownerId={tank.id}
            isEmpty={countFishInTank(records, tank.id) === 0}
            className="size-8 rounded-lg"
          />
        ),
      })),
    [format, records, today]
  );
  return (
    <SelectField
      label="Tank"
      isLabelHidden
      options={options}
      value={tankId}
      onChange={onChange}
      accessory={accessory}
    />
  );
}
