import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Fish from 'lucide-react-native/icons/fish';
import Receipt from 'lucide-react-native/icons/receipt';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCsvExport } from '@/hooks/spreadsheets/useCsvExport';

export function SpreadsheetSettings() {
  const navigation = useNavigation();
  const exportStock = useCsvExport('stock');
  const exportSales = useCsvExport('sales');
  const exportLogs = useCsvExport('logs');
  return (
    <>
      <SectionHeader title="Spreadsheets" />
      <RowGroup>
        <ListRow
          title="Import a spreadsheet"
          subtitle="Tanks and fish from a CSV file"
          icon={FileSpreadsheet}
          tone="orange"
          hasChevron
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
        <ListRow
          title="Export stock"
          subtitle="Every tank and group, as CSV"
          icon={Fish}
          tone="blue"
          onPress={exportStock}
        />
        <ListRow
          title="Export sales"
          subtitle="Every sale, as CSV"
          icon={Receipt}
          tone="green"
          onPress={exportSales}
        />
        <ListRow
          title="Export logs"
          subtitle="Water changes, tests and notes, as CSV"
          icon={Droplets}
          tone="cyan"
          onPress={exportLogs}
        />
      </RowGroup>
    </>
  );
}
