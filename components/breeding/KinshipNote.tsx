import Dna from 'lucide-react-native/icons/dna';

import { Banner } from '@/components/ui/Banner';
import { describeKinship } from '@/hooks/breeding/wording';
import { useAllRecords } from '@/hooks/useRecords';
import { findKinship } from '@/lib/domain/breeding/ancestry';

interface KinshipNoteProps {
  groupId: string;
  secondGroupId: string | null | undefined;
}

/** Says how a pairing is related, if it is. */
export function KinshipNote({ groupId, secondGroupId }: KinshipNoteProps) {
  const records = useAllRecords();
  const first = records.stockGroup.get(groupId);
  const second = secondGroupId ? records.stockGroup.get(secondGroupId) : undefined;
  const kinship = first && findKinship(records, first, second);
  return kinship ? <Banner icon={Dna} tone="violet" {...describeKinship(kinship)} /> : null;
}
