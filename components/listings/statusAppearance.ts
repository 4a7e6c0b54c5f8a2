import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { Tone } from '@/components/ui/theme';
import type { SyncState } from '@/lib/domain/listings/status';

export const STATUS_APPEARANCES: Record<
  SyncState,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  none: { label: 'Not listed', tone: 'gray', icon: CloudOff },
  pending: { label: 'Pending', tone: 'amber', icon: CloudUpload },
  synced: { label: 'Synced', tone: 'green', icon: CloudCheck },
  error: { label: 'Error', tone: 'red', icon: CloudAlert },
};
