import type { BreedingEvent, FieldsOf } from '@/lib/domain/schemas';

import { listReadingValues } from './readings';

export type LogEntryFields = FieldsOf<'logEntry'>;
export type LogEntryType = LogEntryFields['type'];

export const DEFAULT_LOG_FIELDS: Omit<LogEntryFields, 'tankId' | 'date'> = {
  type: 'maintenance',
  text: '',
  waterChangePct: null,
  ph: null,
  ammoniaPpm: null,
  nitritePpm: null,
  nitratePpm: null,
  tempC: null,
  ghDegrees: null,
  khDegrees: null,
  tdsPpm: null,
  breedingGroupId: null,
  breedingEvent: null,
  count: null,
  broodId: null,
};

export const BREEDING_EVENT_LABELS: Record<BreedingEvent, string> = {
  spawn: 'Spawn',
  eggs: 'Eggs',
  hatch: 'Hatch',
  freeSwimming: 'Free-swimming',
  fryCount: 'Fry count',
};

export function isEntryEmpty(entry: Omit<LogEntryFields, 'tankId' | 'broodId'>): boolean {
  return (
    entry.text.trim() === '' &&
    entry.waterChangePct === null &&
    entry.breedingEvent === null &&
    listReadingValues(entry).length === 0
  );
}
