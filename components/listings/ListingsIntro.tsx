import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { ScreenScrollView } from '@/components/ui/Screen';

export function ListingsIntro() {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <MessageView
        title="Show buyers what you have"
        message="Publish the groups you list for sale. It’s optional: everything else works without an account."
        action={{ label: 'Connect an account', onPress: () => navigation.navigate('SignIn') }}
      />
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          tone="green"
          title="Always up to date"
          subtitle="Listings follow your stock, and end when it sells out."
        />
        <ListRow
          icon={Store}
          tone="orange"
          title="Your own page"
          subtitle="One link to share, with photos and prices."
        />
        <ListRow
          icon={EyeOff}
          tone="blue"
          title="The rest stays private"
          subtitle="Listings never carry costs, notes or buyers."
        />
      </RowGroup>
    </ScreenScrollView>
  );
}
