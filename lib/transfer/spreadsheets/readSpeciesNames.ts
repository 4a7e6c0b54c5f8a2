import { MAX_LABEL_LENGTH } from '@/lib/domain/limits';

import { EMPTY_TANK_MARKER } from './cellText';
import type { RowReader } from './RowReader';
import { isEpithet, joinScientificName, startsWithGenus } from './scientificNames';

/** A row with no common name takes its scientific name. Both are empty when it names no fish. */
export function readSpeciesNames(row: RowReader) {
  const speciesCell =
    row.getRawCell('commonName') || row.getRawCell('epithet') || row.getRawCell('genus');
  if (EMPTY_TANK_MARKER.test(speciesCell)) return { commonName: '', scientificName: '' };
  const commonName = row.getLabel('commonName', MAX_LABEL_LENGTH);
  const fullName = row.getLabel('scientificName', MAX_LABEL_LENGTH);
  const genus = row.getLabel('genus', MAX_LABEL_LENGTH);
  const epithet = row.getLabel('epithet', MAX_LABEL_LENGTH);
  if (!genus && !epithet) return { commonName: commonName || fullName, scientificName: fullName };

  // A `Species` column can mix epithets with common names such as `Guppy`.
  const isCommonName =
    /^[A-Z]\D+$/.test(epithet) && !isEpithet(epithet) && !startsWithGenus(epithet, genus);
  if (isCommonName && !commonName)
    return { commonName: epithet, scientificName: fullName || genus };

  const isComplete = fullName && (!isEpithet(fullName) || fullName === genus);
  const scientificName = isComplete ? fullName : joinScientificName(genus, fullName || epithet);
  if (scientificName.length > MAX_LABEL_LENGTH) {
    row.rejectCell('genus', `is longer than ${MAX_LABEL_LENGTH} characters with its species`);
  }
  for (const field of ['genus', 'epithet'] as const) {
    const lastWord = row.getCell(field).toLowerCase().split(/[\s.]/).at(-1) ?? '';
    if (!scientificName.toLowerCase().includes(lastWord)) row.keepAsNote(field);
  }
  return { commonName: commonName || scientificName, scientificName };
}
