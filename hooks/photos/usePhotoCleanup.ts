import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { startPhotoCleanup } from '@/lib/sync/photoFilesCleanup';

export function usePhotoCleanup(): void {
  const { recordStore, services } = useRuntime();
  useEffect(() => startPhotoCleanup(recordStore, services.documents), [recordStore, services]);
}
