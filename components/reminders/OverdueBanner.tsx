import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { Banner } from '@/components/ui/Banner';
import { useOverdueCount } from '@/hooks/reminders/useOverdueCount';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { summarizeReminders } from '@/lib/domain/reminders/labels';
import { listOverdueReminders } from '@/lib/domain/reminders/selectors';

export function OverdueBanner() {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const overdueCount = useOverdueCount();
  const summary = useRecords((records) =>
    summarizeReminders(records, listOverdueReminders(records, now), 1)
  );
  if (overdueCount === 0) return null;
  return (
    <Banner
      icon={AlarmClock}
      title={`${format.formatCount(overdueCount, 'reminder')} overdue`}
      message={summary}
      onPress={() => navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true })}
    />
  );
}
