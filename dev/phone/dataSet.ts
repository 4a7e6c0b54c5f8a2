import type { FakeCloudFiles } from '@/dev/fakes/cloudFiles';
import { resetFakeCloud } from '@/dev/fakes/cloudReset';
import { isDataSetName, loadDataSet } from '@/dev/sampleData/dataSets';
import type { Services } from '@/lib/services/services';

const LAST_NAME_KEY = 'dev/dataSetName';

/** Replaces the records unless `name` was also that of the last start, so a reload keeps edits. */
export async function loadDataSetOnce(
  services: Pick<Services, 'storage' | 'documents'> & { cloudFiles: FakeCloudFiles },
  name: string
): Promise<void> {
  if (name === (await services.storage.getItem(LAST_NAME_KEY))) return;
  if (isDataSetName(name)) {
    await loadDataSet(services, name);
    await resetFakeCloud(services);
  }
  await services.storage.setMany({ [LAST_NAME_KEY]: name });
}
