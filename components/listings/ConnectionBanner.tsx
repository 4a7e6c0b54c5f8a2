import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';

import { Banner } from '@/components/ui/Banner';
import { useOnlineState } from '@/hooks/listings/useListingSync';
import { describeRetry } from '@/hooks/listings/wording';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

export function ConnectionBanner() {
  const format = useFormat();
  // Renders again as time passes. Its value is too coarse for a one-minute countdown.
  useNow();
  const phase = useOnlineState((state) => state.phase);
  const failure = useOnlineState((state) => state.failure);
  const nextRetryAt = useOnlineState((state) => state.accountState.nextRetryAt);

  if (phase === 'expired') {
    return (
      <Banner
        icon={KeyRound}
        tone="red"
        title="Your sign-in has expired"
        message="Your listings aren’t being updated. Reconnect to send your changes."
      />
    );
  }
  if (failure === 'storage') {
    return (
      <Banner
        icon={HardDrive}
        tone="red"
        title="This phone is out of space"
        message="Free some space, then tap Sync now."
      />
    );
  }
  if (!failure) return null;
  const message = describeRetry(nextRetryAt, new Date(), format);
  return <Banner icon={CloudOff} title="Can’t reach the server" message={message} />;
}
