import { StackActions, useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ScanResult } from '@/lib/domain/labels/tankLink';

/** What to do, or why the last code opened nothing. */
export function ScanStatus({ result }: { result: ScanResult | undefined }) {
  const navigation = useNavigation();
  switch (result?.kind) {
    case 'otherCode':
      return (
        <Banner
          icon={TriangleAlert}
          title="That isn’t a Shoalbook label"
          message="Print your own from More, under Tank labels."
        />
      );
    case 'unknownTank':
      return (
        <Banner
          icon={TriangleAlert}
          title="This tank isn’t in your records"
          message="The label may be another keeper’s, or iCloud may not have brought the tank here yet."
        />
      );
    case 'deletedTank':
      return (
        <>
          <Banner
            icon={Trash}
            title={`${result.tank.name} was deleted`}
            message="Restore it to log in it again."
          />
          <Button
            variant="secondary"
            label="Open the deleted tank"
            onPress={() =>
              navigation.dispatch(StackActions.replace('TankDetail', { tankId: result.tank.id }))
            }
          />
        </>
      );
    default:
      return (
        <Banner
          icon={ScanLine}
          tone="blue"
          title="Point at a tank’s label"
          message="Quick log opens for that tank."
        />
      );
  }
}
