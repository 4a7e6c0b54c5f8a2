import { ListingsIntro } from '@/components/listings/ListingsIntro';
import { ListingsOverview } from '@/components/listings/ListingsOverview';
import { PublishReview } from '@/components/listings/PublishReview';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOnlineState } from '@/hooks/listings/useListingSync';

export function OnlineListingsScreen() {
  const phase = useOnlineState((state) => state.phase);
  const account = useOnlineState((state) => state.account);

  if (account && phase === 'reviewing') return <PublishReview account={account} />;
  if (account) return <ListingsOverview account={account} isExpired={phase === 'expired'} />;
  return (
    <Screen>
      <ScreenHeader leading="back" eyebrow="Not connected" title="Online listings" />
      {phase === 'loading' ? (
        <MessageView isPlain kind="loading" title="Opening your account…" />
      ) : (
        <ListingsIntro />
      )}
    </Screen>
  );
}
