import Columns3 from 'lucide-react-native/icons/columns-3';

import { Banner } from '@/components/ui/Banner';
import { Card, RowGroup } from '@/components/ui/Card';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/lib/store/feedback';
import { describeReadFailure, quoteText } from '@/lib/transfer/spreadsheets/errors';
import { FIELDS, getFieldLabel } from '@/lib/transfer/spreadsheets/headers';
import {
  assignRole,
  findHeaderIndex,
  getColumnName,
  guessLayout,
  hasNameColumn,
  type Column,
  type ColumnRole,
  type Layout,
} from '@/lib/transfer/spreadsheets/layout';
import type { Table } from '@/lib/transfer/spreadsheets/parseTable';

const SAMPLE_COUNT = 3;
const ROLE_OPTIONS: { value: ColumnRole; label: string }[] = [
  { value: 'extra', label: 'Add to the notes' },
  { value: 'ignored', label: 'Don’t import' },
  ...FIELDS.map((field) => ({ value: field, label: getFieldLabel(field) })),
];

function describeSamples({ samples }: Column): string {
  return [...new Set(samples)].slice(0, SAMPLE_COUNT).map(quoteText).join(', ') || 'Empty';
}

interface ColumnsTabProps {
  table: Table;
  layout: Layout;
  onChange: (layout: Layout) => void;
}

export function ColumnsTab({ table, layout, onChange }: ColumnsTabProps) {
  function setHasHeader(hasHeader: boolean) {
    try {
      onChange(guessLayout(table, hasHeader ? (findHeaderIndex(table) ?? 0) : null));
    } catch (error) {
      showToast({ message: describeReadFailure(error).title, tone: 'error' });
    }
  }

  return (
    <ScreenScrollView>
      {!hasNameColumn(layout) && (
        <Banner
          icon={Columns3}
          title="Which columns hold the tank and the species?"
          message="Choose what each column is, then check the preview."
        />
      )}
      <Card className="gap-4">
        {layout.columns.map(
          (column, index) =>
            (column.header !== '' || column.samples.length > 0) && (
              <SelectField
                key={index}
                label={getColumnName(column, index)}
                hint={describeSamples(column)}
                options={ROLE_OPTIONS}
                value={column.role}
                onChange={(role) => onChange(assignRole(layout, index, role))}
              />
            )
        )}
      </Card>
      <RowGroup>
        <SwitchRow
          label="The sheet has headings"
          description="Turn this off if the first row is already stock"
          value={layout.headerIndex !== null}
          onChange={setHasHeader}
        />
      </RowGroup>
    </ScreenScrollView>
  );
}
