import { EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import type { Services } from '@/lib/services/services';
import { serializeShards } from '@/lib/store/shards';

import { generateRecords, SMALL_SIZE, SUPPORTED_SIZE, scaleSize } from './generatedRecords';
import { buildSampleFishRoom } from './sampleFishRoom';

const DATA_SETS = {
  empty: () => EMPTY_RECORDS,
  sample: () => buildSampleFishRoom(new Date()),
  small: () => generateRecords(SMALL_SIZE, new Date()),
  large: () => generateRecords(SUPPORTED_SIZE, new Date()),
  huge: () => generateRecords(scaleSize(SUPPORTED_SIZE, 5), new Date()),
} satisfies Record<string, () => Records>;

export type DataSetName = keyof typeof DATA_SETS;
export const DATA_SET_NAMES = Object.keys(DATA_SETS) as DataSetName[];

export function isDataSetName(name: string | null): name is DataSetName {
  return DATA_SET_NAMES.includes(name as DataSetName);
}

/** Replaces all stored records and removes their snapshots. Call it before the app opens the storage. */
export async function loadDataSet(
  { storage, documents }: Pick<Services, 'storage' | 'documents'>,
  name: DataSetName
) {
  await documents.remove('snapshots');
  await storage.setMany(await serializeShards(DATA_SETS[name]()));
}
