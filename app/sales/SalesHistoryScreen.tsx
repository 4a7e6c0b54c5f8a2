import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { SaleRow } from '@/components/sales/SaleRow';
import { SalesChart } from '@/components/sales/SalesChart';
import {
  listSalesItems,
  type SalesGrouping,
  type SalesListItem,
} from '@/components/sales/salesListItems';
import { SalesTotalRow } from '@/components/sales/SalesTotalRow';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { HeaderStats } from '@/components/ui/HeaderStats';
import { useListContentStyle } from '@/components/ui/layout';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSalesReport, type PeriodSelection } from '@/hooks/sales/useSalesReport';
import { describeAmounts, describePeriod } from '@/hooks/sales/wording';
import { useSalesCsvExport } from '@/hooks/spreadsheets/useSalesCsvExport';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { sumSales } from '@/lib/domain/sales/selectors';

const TITLE = 'Sales history';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

const GROUPING_OPTIONS = [
  { value: 'date', label: 'By date' },
  { value: 'species', label: 'By species' },
  { value: 'channel', label: 'By channel' },
] as const;

function SalesListRow({ item }: { item: SalesListItem }) {
  const { formatDay, formatMoney } = useFormat();
  if (item.kind === 'sale') return <SaleRow sale={item.sale} position={item.position} />;
  if (item.kind === 'total') {
    return <SalesTotalRow total={item.total} share={item.share} position={item.position} />;
  }
  const dayTotal = describeAmounts(sumSales(item.sales).amounts, formatMoney);
  return <SectionHeader title={formatDay(item.date)} detail={dayTotal} className="pb-3 pt-3" />;
}

export function SalesHistoryScreen({ navigation }: ScreenProps<'SalesHistory'>) {
  const format = useFormat();
  const records = useAllRecords();
  const exportSales = useSalesCsvExport();
  const contentStyle = useListContentStyle({ gap: 0 });
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'month', offset: 0 });
  const [grouping, setGrouping] = useState<SalesGrouping>('date');
  const [preferredCurrency, setPreferredCurrency] = useState(format.currency);
  const report = useSalesReport(selection);
  const { period, sales, total, bars } = report;
  const amounts = [total, ...bars.map((bar) => bar.total)].flatMap((item) => item.amounts);
  const currencies = [...new Set(amounts.map((money) => money.currency))].sort();
  const currency = currencies.includes(preferredCurrency)
    ? preferredCurrency
    : (currencies[0] ?? preferredCurrency);
  const items = useMemo(
    () => listSalesItems(records, sales, grouping, currency),
    [currency, grouping, records, sales]
  );

  if (!report.hasAnySale) {
    return (
      <Screen>
        <ScreenHeader leading="back" title={TITLE} />
        <ScreenScrollView>
          <MessageView
            icon={HandCoins}
            tone="green"
            title="No sales yet"
            message="Open a group and choose Mark sold. Sales add up here by week, month and year."
            action={{
              label: 'Go to Stock',
              onPress: () => navigation.popTo('Tabs', { screen: 'Stock' }),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow={period ? describePeriod(period, format) : 'All time'}
        title={TITLE}
        actions={<HeaderButton icon={Share} label="Export sales" onPress={exportSales} />}
      >
        <HeaderStats
          stats={[
            { label: 'Total', value: describeAmounts(total.amounts, format.formatShortMoney) },
            { label: 'Fish sold', value: total.fishCount },
            { label: total.saleCount === 1 ? 'Sale' : 'Sales', value: total.saleCount },
          ]}
        />
      </ScreenHeader>
      <FlatList
        data={items}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View className={`-mt-1 gap-2.5 ${items[0]?.kind === 'day' ? '' : 'pb-3'}`}>
            <ChoiceField
              label="Period"
              isLabelHidden
              options={UNIT_OPTIONS}
              value={selection.unit}
              onChange={(unit) => setSelection({ unit, offset: 0 })}
            />
            <SalesChart
              report={report}
              currency={currency}
              currencies={currencies}
              onSelectCurrency={setPreferredCurrency}
              onSelectPeriod={setSelection}
            />
            {sales.length > 0 && (
              <ChoiceField
                label="Grouping"
                isLabelHidden
                options={GROUPING_OPTIONS}
                value={grouping}
                onChange={setGrouping}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <MessageView
            icon={HandCoins}
            tone="gray"
            title={`No sales in this ${report.barUnit}`}
            message="Tap a bar or an arrow to see another period."
          />
        }
        renderItem={({ item }) => <SalesListRow item={item} />}
      />
    </Screen>
  );
}
