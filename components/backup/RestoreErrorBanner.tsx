import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '@/components/ui/Banner';
import type { ErrorText } from '@/hooks/backup/backupMessages';

export function RestoreErrorBanner({ error }: { error: ErrorText | null }) {
  return error && <Banner tone="red" icon={TriangleAlert} {...error} />;
}
