import { memo } from 'react';

import { CountPills } from '@/components/stock/CountPills';
import { AppText } from '@/components/ui/AppText';
import { CountLabel } from '@/components/ui/CountLabel';
import type { RowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, PillRow } from '@/components/ui/Pill';
import { TankIllustration } from '@/components/ui/TankIllustration';
import { AGE_CLASS_LABELS } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import type { ImportedTankFields } from '@/lib/domain/spreadsheets/importedStock';
import type { PlannedGroup, PlannedTank } from '@/lib/domain/spreadsheets/plan';
import { sumCounts } from '@/lib/domain/stock/counts';
import { getGroupName } from '@/lib/domain/stock/selectors';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';
import { TEMPERATURE_SYMBOLS } from '@/lib/utils/units';

/** Shows the capacity in the spreadsheet's unit, so that a wrong guess of the unit is visible. */
function describeTankFields(format: Formatter, fields: ImportedTankFields): string {
  const { capacityValue, capacityUnit = 'L', tempMinC = null, tempMaxC = null } = fields;
  const range = format.formatTemperatureRange(tempMinC, tempMaxC);
  return joinDetails(
    !!capacityValue && format.formatCapacity(capacityValue, capacityUnit, capacityUnit),
    range && `${range}\u00a0${TEMPERATURE_SYMBOLS[format.temperatureUnit]}`
  );
}

function NotesText({ notes }: { notes: string | undefined }) {
  if (!notes) return null;
  return (
    <AppText variant="caption" numberOfLines={2} className="mt-1 italic">
      {joinDetails(...notes.split('\n'))}
    </AppText>
  );
}

interface RowProps {
  position: RowPosition;
}

export const PlannedTankRow = memo(function PlannedTankRow({
  tank: { id, source, isNew, groups },
  position,
}: RowProps & { tank: PlannedTank }) {
  const format = useFormat();
  const details = isNew && describeTankFields(format, source.fields);
  return (
    <ListRow
      title={source.name}
      subtitle={joinDetails(source.roomName, groups.length === 0 && 'No fish')}
      leading={
        <TankIllustration id={id} isEmpty={groups.length === 0} className="size-11 rounded-xl" />
      }
      trailing={isNew ? <Pill tone="green" label="New tank" /> : <Pill label="Recorded" />}
      position={position}
    >
      {!!details && <AppText variant="meta">{details}</AppText>}
      {isNew && <NotesText notes={source.fields.notes} />}
    </ListRow>
  );
});

export const PlannedGroupRow = memo(function PlannedGroupRow({
  group: { source, recordedGroup },
  position,
}: RowProps & { group: PlannedGroup }) {
  const { formatShortMoney, formatDate, formatNumber } = useFormat();
  const title = getGroupName(source);
  if (recordedGroup) {
    const subtitle = `Already recorded, now ${formatNumber(recordedGroup.total)} fish`;
    return <ListRow title={title} subtitle={subtitle} position={position} />;
  }

  const { bornAt, costEach = null, askingPrice = null } = source;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        AGE_CLASS_LABELS[source.ageClass],
        bornAt && `born ${formatDate(bornAt, { day: 'numeric', month: 'short', year: 'numeric' })}`,
        source.source && `from ${source.source}`,
        costEach !== null && `cost ${formatShortMoney(costEach)}`
      )}
      trailing={<CountLabel count={sumCounts(source.counts)} />}
      position={position}
    >
      <PillRow className="mt-1.5">
        <CountPills counts={source.counts} />
        {askingPrice !== null && <Pill tone="green" label={formatShortMoney(askingPrice)} />}
        {source.listForSale && <Pill tone="orange" label="Listed for sale" />}
      </PillRow>
      <NotesText notes={source.notes} />
    </ListRow>
  );
});
