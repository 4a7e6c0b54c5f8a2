import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { LabelPreview } from '@/components/labels/LabelPreview';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/Checkbox';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ButtonRow, FooterBar } from '@/components/ui/FooterBar';
import { getRowPosition, useListContentStyle } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLabelPrinting } from '@/hooks/labels/useLabelPrinting';
import { UNASSIGNED_NAME } from '@/hooks/rooms/useRoomOptions';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import { selectRoomSummaries } from '@/lib/domain/rooms/selectors';
import type { Tank } from '@/lib/domain/schemas';
import { findRoomOfTank, selectTanks } from '@/lib/domain/tanks/selectors';
import { getDefaultPaper, LABELS_PER_PAGE } from '@/lib/transfer/labelSheet';

const PAPER_OPTIONS = (['A4', 'Letter'] as const).map((value) => ({ value, label: value }));

const collectIds = (tanks: readonly Tank[]) => new Set(tanks.map((tank) => tank.id));

export function TankLabelsScreen({ route, navigation }: ScreenProps<'TankLabels'>) {
  const { formatCount, languageTag } = useFormat();
  const records = useAllRecords();
  const outputLabels = useLabelPrinting();
  const tanks = selectTanks(records);
  const [paper, setPaper] = useState(getDefaultPaper(languageTag));
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(route.params?.tankIds ?? collectIds(tanks))
  );
  const selectedTanks = tanks.filter((tank) => selectedIds.has(tank.id));
  const previewTank = selectedTanks[0] ?? tanks[0];
  const pageCount = Math.ceil(selectedTanks.length / LABELS_PER_PAGE);
  const presets = [
    { key: 'all', label: 'All tanks', tanks },
    ...selectRoomSummaries(records)
      .filter((summary) => summary.tanks.length > 0 && summary.tanks.length < tanks.length)
      .map(({ room, tanks }) => ({
        key: room?.id ?? 'unassigned',
        label: room?.name ?? UNASSIGNED_NAME,
        tanks,
      })),
    { key: 'none', label: 'None', tanks: [] },
  ];

  function toggleTank(tankId: string) {
    const nextIds = new Set(selectedIds);
    setSelectedIds(nextIds.delete(tankId) ? nextIds : nextIds.add(tankId));
  }

  const listHeader = previewTank && (
    <View className="gap-3 pb-3">
      <LabelPreview tank={previewTank} />
      <ChoiceField label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
      <SectionHeader title="Tanks to label" detail={formatCount(pageCount, 'page')} />
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.key}
            label={preset.label}
            isSelected={
              preset.tanks.length === selectedTanks.length &&
              preset.tanks.every((tank) => selectedIds.has(tank.id))
            }
            onPress={() => setSelectedIds(collectIds(preset.tanks))}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow="Print, stick on, scan"
        title="Tank labels"
        actions={
          <HeaderButton
            icon={ScanLine}
            label="Scan a tank label"
            onPress={() => navigation.navigate('ScanLabel')}
          />
        }
      />
      <FlatList
        data={tanks}
        extraData={selectedIds}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={useListContentStyle({ gap: 0 })}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <MessageView
            icon={QrCode}
            tone="cyan"
            title="No tanks to label yet"
            message="Each label has a code that opens its tank, so logging takes one scan."
            action={{
              label: 'Add a tank',
              icon: Plus,
              onPress: () => navigation.navigate('TankForm'),
            }}
          />
        }
        renderItem={({ item: tank, index }) => (
          <ListRow
            position={getRowPosition(index, tanks.length)}
            title={tank.name}
            trailing={findRoomOfTank(records, tank)?.name}
            leading={<CheckMark isChecked={selectedIds.has(tank.id)} />}
            isSelected={selectedIds.has(tank.id)}
            onPress={() => toggleTank(tank.id)}
          />
        )}
      />
      {tanks.length > 0 && (
        <FooterBar>
          <ButtonRow>
            <Button
              variant="secondary"
              label="Share PDF"
              isDisabled={pageCount === 0}
              onPress={() => outputLabels('sharePdf', selectedTanks, paper)}
            />
            <Button
              label={`Print ${formatCount(selectedTanks.length, 'label')}`}
              icon={Printer}
              className="flex-1"
              isDisabled={pageCount === 0}
              onPress={() => outputLabels('printDocument', selectedTanks, paper)}
            />
          </ButtonRow>
        </FooterBar>
      )}
    </Screen>
  );
}
