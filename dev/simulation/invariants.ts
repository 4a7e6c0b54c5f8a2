import stringifyCanonically from 'fast-json-stable-stringify';

import { createJpegBytes, type CloudDevice } from '@/dev/testing/CloudDevice';
import { getPhotoPath } from '@/lib/domain/photos/paths';
import { GENDERS, RECORD_TYPES, type BaseRecord, type RecordType } from '@/lib/domain/schemas';
import { groupBy } from '@/lib/domain/selectors';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';
import type { CommitResult } from '@/lib/domain/undo';

import type { Simulation } from './Simulation';

/** Every version that any keeper committed, by record id. */
function groupVersions(commits: readonly CommitResult[], type: RecordType) {
  const versions = commits.flatMap<BaseRecord>(({ changes }) => changes[type] ?? []);
  return groupBy(versions, ({ id }) => id);
}

/** The merge rule, stated apart from its implementation: the greatest of these keys wins. */
const getSortKey = (record: BaseRecord) => record.updatedAt + stringifyCanonically(record);

/** Each device holds the winning version of every committed record, and no other record. */
function listRecordViolations({ commits, devices }: Simulation, type: RecordType): string[] {
  const versionsById = groupVersions(commits, type);
  const violations = devices
    .filter(({ records }) => records[type].size !== versionsById.size)
    .map(({ records }) => `${records[type].size} ${type} records, expected ${versionsById.size}`);
  for (const [id, versions] of versionsById) {
    const expectedKey = versions.map(getSortKey).sort().at(-1);
    for (const { records } of devices) {
      const record = records[type].get(id);
      const key = record && getSortKey(record);
      if (key !== expectedKey) violations.push(`${type} is ${key}, expected ${expectedKey}`);
    }
  }
  return violations;
}

/** A commit wins over what it edited, whatever the clock says. */
function listStaleCommits({ commits }: Simulation, type: RecordType): string[] {
  return commits.flatMap(({ changes, previousRecords }) =>
    (changes[type] ?? []).flatMap((record) => {
      const previous = previousRecords[type].get(record.id);
      const isStale = previous && getSortKey(previous) > getSortKey(record);
      return isStale ? [`${type} ${record.id} was committed with an earlier updatedAt`] : [];
    })
  );
}

/** Each photo that no keeper ever deleted has its own bytes on the device. */
function listMissingPhotos({ commits }: Simulation, { documents }: CloudDevice): string[] {
  return [...groupVersions(commits, 'photo')]
    .filter(([, versions]) => versions.every(({ deleted }) => !deleted))
    .filter(([id]) => String(documents.files.get(getPhotoPath(id))) !== String(createJpegBytes(id)))
    .map(([id]) => `the file of photo ${id} is missing or damaged`);
}

function listNegativeCounts({ records }: CloudDevice): string[] {
  return selectActiveGroups(records)
    .filter((group) => GENDERS.some((gender) => group[gender] < 0))
    .map(({ id }) => `group ${id} has a negative count`);
}

/** What is wrong at the end of a schedule; empty when every invariant holds. */
export function listViolations(simulation: Simulation): string[] {
  return [
    ...RECORD_TYPES.flatMap((type) => [
      ...listRecordViolations(simulation, type),
      ...listStaleCommits(simulation, type),
    ]),
    ...simulation.devices.flatMap((device) => [
      ...listMissingPhotos(simulation, device),
      ...listNegativeCounts(device),
      ...(device.status === 'upToDate' ? [] : [`status is ${device.status}`]),
    ]),
  ];
}
