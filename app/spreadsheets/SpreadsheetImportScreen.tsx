import type { ScreenProps } from '@/app/navigation/routes';
import { ImportReview } from '@/components/spreadsheets/ImportReview';
import { ImportSourceForm } from '@/components/spreadsheets/ImportSourceForm';
import { useSpreadsheetSource } from '@/hooks/spreadsheets/useSpreadsheetSource';

export function SpreadsheetImportScreen({ navigation }: ScreenProps<'SpreadsheetImport'>) {
  const source = useSpreadsheetSource();
  if (!source.spreadsheet) return <ImportSourceForm source={source} />;
  return (
    <ImportReview
      spreadsheet={source.spreadsheet}
      onBack={source.closeSpreadsheet}
      onImported={() => navigation.popTo('Tabs', { screen: 'Rooms' })}
    />
  );
}
