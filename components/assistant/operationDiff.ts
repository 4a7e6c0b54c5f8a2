import { formatDueAt } from '@/hooks/reminders/reminderText';
import { UNASSIGNED_NAME } from '@/hooks/rooms/useRoomOptions';
import { GENDER_LABELS } from '@/hooks/stock/wording';
import type { OperationOf } from '@/lib/domain/assistant/operations';
import type { ValidPreview } from '@/lib/domain/assistant/preview';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { listReadingValues, READING_DEFINITIONS } from '@/lib/domain/logs/readings';
import {
  formatPercentage,
  formatReadingNumber,
  getReadingUnit,
} from '@/lib/domain/logs/readingText';
import { findOwnerName } from '@/lib/domain/photos/selectors';
import type { Records } from '@/lib/domain/records';
import { describeRepeat } from '@/lib/domain/reminders/labels';
import { GENDERS, type Tank } from '@/lib/domain/schemas';
import { getGroupName, requireGroup } from '@/lib/domain/stock/selectors';
import { countFishInTank, findRoomOfTank, requireTank } from '@/lib/domain/tanks/selectors';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

export interface DiffLine {
  label: string;
  /** Undefined for a value that is new. */
  before?: string;
  after: string;
}

export interface OperationDiff {
  /** Follows the operation's title, such as a sale's price. */
  titleDetail?: string;
  subtitle?: string;
  lines: DiffLine[];
}

const NOT_SET = 'Not set';

/** Keeps the lines that have a value. */
function listNewValues(values: Record<string, string | null | undefined | false>): DiffLine[] {
  return Object.entries(values).flatMap(([label, after]) => (after ? [{ label, after }] : []));
}

function describeGroup(records: Records, groupId: string): string {
  const group = requireGroup(records, groupId);
  return `${getGroupName(group)} in ${records.tank.get(group.tankId)?.name}`;
}

function diffGroupCounts(
  format: Formatter,
  { before, after }: ValidPreview,
  groupId: string
): DiffLine[] {
  return GENDERS.map((gender) => ({
    label: GENDER_LABELS[gender],
    before: format.formatNumber(requireGroup(before, groupId)[gender]),
    after: format.formatNumber(requireGroup(after, groupId)[gender]),
  })).filter((line) => line.before !== line.after);
}

function listTankValues(format: Formatter, records: Records, tank: Tank): Record<string, string> {
  const formatOptional = (value: number | null, formatValue: (value: number) => string) =>
    value === null ? NOT_SET : formatValue(value);
  return {
    Name: tank.name,
    Room: findRoomOfTank(records, tank)?.name ?? UNASSIGNED_NAME,
    Capacity: formatOptional(tank.capacityValue, (value) =>
      format.formatCapacity(value, tank.capacityUnit, tank.capacityUnit)
    ),
    Lighting: tank.lightingType || NOT_SET,
    Power: formatOptional(tank.lightingWatts, (watts) => `${format.formatNumber(watts)} W`),
    Photoperiod: formatOptional(tank.photoperiodH, (hours) => format.formatCount(hours, 'hour')),
    'Min temperature': formatOptional(tank.tempMinC, format.formatTemperature),
    'Max temperature': formatOptional(tank.tempMaxC, format.formatTemperature),
  };
}

function diffTank(
  format: Formatter,
  preview: ValidPreview,
  { tankId, notes }: OperationOf<'updateTank'>
): OperationDiff {
  const tank = requireTank(preview.before, tankId);
  const oldValues = listTankValues(format, preview.before, tank);
  const newValues = listTankValues(format, preview.after, requireTank(preview.after, tankId));
  const lines = Object.entries(newValues)
    .map(([label, after]): DiffLine => ({ label, before: oldValues[label], after }))
    .filter((line) => line.before !== line.after)
    .concat(listNewValues({ 'Added to notes': notes }));
  return { subtitle: joinDetails(tank.name, lines.length === 0 && 'Already as you said'), lines };
}

function diffMove(
  format: Formatter,
  { before, after }: ValidPreview,
  operation: OperationOf<'moveStock'>
): OperationDiff {
  const movedLines = GENDERS.filter((gender) => operation[gender] > 0).map((gender) => ({
    label: GENDER_LABELS[gender],
    after: format.formatNumber(operation[gender]),
  }));
  const tankLines = [requireGroup(before, operation.groupId).tankId, operation.toTankId].map(
    (tankId) => ({
      label: `Fish in ${before.tank.get(tankId)?.name}`,
      before: format.formatNumber(countFishInTank(before, tankId)),
      after: format.formatNumber(countFishInTank(after, tankId)),
    })
  );
  return {
    subtitle: describeGroup(before, operation.groupId),
    lines: [...movedLines, ...tankLines],
  };
}

function diffSale(
  format: Formatter,
  preview: ValidPreview,
  operation: OperationOf<'markSold'>
): OperationDiff {
  const price = preview.changes.sale?.[0]?.price ?? 0;
  const priceSource = price > 0 ? 'Your asking price' : 'None given. Edit it in Sales history.';
  return {
    titleDetail: format.formatMoney(price),
    subtitle: describeGroup(preview.before, operation.groupId),
    lines: [
      ...diffGroupCounts(format, preview, operation.groupId),
      ...listNewValues({
        Price: operation.price === null && priceSource,
        Buyer: operation.buyerNote,
        Date: format.formatDay(operation.soldAt),
      }),
    ],
  };
}

function diffLogEntry(format: Formatter, { before, changes }: ValidPreview): OperationDiff {
  const entry = changes.logEntry?.[0];
  if (!entry) return { lines: [] };
  const readings = listReadingValues(entry).map((value) => [
    READING_DEFINITIONS[value.reading].label,
    `${formatReadingNumber(format, value)} ${getReadingUnit(format, value.reading)}`.trim(),
  ]);
  return {
    subtitle: joinDetails(before.tank.get(entry.tankId)?.name, format.formatDay(entry.date)),
    lines: listNewValues({
      'Water change':
        entry.waterChangePct !== null && formatPercentage(format, entry.waterChangePct),
      ...Object.fromEntries(readings),
      Parents: entry.breedingGroupId && getGroupName(requireGroup(before, entry.breedingGroupId)),
      Event: entry.breedingEvent && BREEDING_EVENT_LABELS[entry.breedingEvent],
      Count: entry.count !== null && format.formatNumber(entry.count),
      Brood: entry.broodId && (changes.brood?.length ? 'Starts a new one' : 'Joins the open one'),
      Note: entry.text,
      'Completes reminder': changes.reminder?.map(({ title }) => title).join(', '),
    }),
  };
}

function diffReminder(format: Formatter, { before, changes }: ValidPreview): OperationDiff {
  const reminder = changes.reminder?.[0];
  if (!reminder) return { lines: [] };
  const { waterChangePct } = reminder;
  const loggedWork =
    waterChangePct === null
      ? 'maintenance'
      : `${formatPercentage(format, waterChangePct)} water change`;
  return {
    subtitle: joinDetails(
      reminder.title,
      reminder.tankId && before.tank.get(reminder.tankId)?.name
    ),
    lines: listNewValues({
      Due: formatDueAt(format, reminder.dueAt),
      Repeats: describeRepeat(reminder),
      'When done': reminder.createsMaintenance && `Logs ${loggedWork}`,
    }),
  };
}

/** What one operation changes, in the keeper's words and units. */
export function buildOperationDiff(format: Formatter, preview: ValidPreview): OperationDiff {
  const { operation, before } = preview;
  switch (operation.op) {
    case 'createRoom':
      return { lines: listNewValues({ Name: operation.name }) };
    case 'updateTank':
      return diffTank(format, preview, operation);
    case 'moveStock':
      return diffMove(format, preview, operation);
    case 'changeGender':
      return {
        subtitle: describeGroup(before, operation.groupId),
        lines: diffGroupCounts(format, preview, operation.groupId),
      };
    case 'markSold':
      return diffSale(format, preview, operation);
    case 'addLog':
    case 'addBreeding':
      return diffLogEntry(format, preview);
    case 'addReminder':
      return diffReminder(format, preview);
    case 'attachPhoto':
      return {
        subtitle: findOwnerName(before, operation),
        lines: listNewValues({ Photo: 'You choose it after Confirm' }),
      };
    case 'deletePhoto': {
      const photo = before.photo.get(operation.photoId);
      return {
        subtitle: photo && findOwnerName(before, photo),
        lines: listNewValues({
          Caption: photo?.caption,
          Taken: photo && format.formatDay(photo.takenAt),
        }),
      };
    }
  }
}
