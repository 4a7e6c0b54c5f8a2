import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { ButtonRow, FooterBar } from '@/components/ui/FooterBar';
import { useBroodActions } from '@/hooks/breeding/useBroodActions';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { countUnstockedFry } from '@/lib/domain/breeding/selectors';
import { getTimeline } from '@/lib/domain/breeding/timeline';
import type { Brood } from '@/lib/domain/schemas';
import { findTank } from '@/lib/domain/tanks/selectors';

function NextStepButtons({ brood }: { brood: Brood }) {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const { logEvent, addFry } = useBroodActions(brood);
  const fryCount = countUnstockedFry(records, brood.id);
  const countFry = () => logEvent('fryCount');

  if (!findTank(records, brood.tankId)) {
    const openMoveSheet = () => navigation.navigate('MoveBrood', { broodId: brood.id });
    return <Button label="Choose a tank" onPress={openMoveSheet} />;
  }
  if (fryCount) {
    const fryText = `${format.formatNumber(fryCount)} fry`;
    return (
      <ButtonRow>
        <Button variant="secondary" label="Count again" onPress={countFry} />
        <Button
          className="flex-1"
          label={`Add ${fryText} to stock`}
          onPress={() => addFry(fryText)}
        />
      </ButtonRow>
    );
  }
  if (getTimeline(records, brood.id).bornAt) return <Button label="Count fry" onPress={countFry} />;
  return (
    <ButtonRow>
      <Button variant="secondary" label="Count fry" onPress={countFry} />
      <Button className="flex-1" label="Log hatch" onPress={() => logEvent('hatch')} />
    </ButtonRow>
  );
}

/** The next step of an open brood. */
export function BroodFooter({ brood }: { brood: Brood }) {
  return (
    <FooterBar>
      <NextStepButtons brood={brood} />
    </FooterBar>
  );
}
