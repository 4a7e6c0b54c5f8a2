import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { useRecords } from '@/hooks/useRecords';
import { selectDeletedTanks } from '@/lib/domain/tanks/selectors';

export function DeletedTanksLink() {
  const navigation = useNavigation();
  const tankCount = useRecords((records) => selectDeletedTanks(records).length);
  if (tankCount === 0) return null;
  return (
    <Button
      variant="text"
      label={`Deleted tanks (${tankCount})`}
      onPress={() => navigation.navigate('DeletedTanks')}
    />
  );
}
