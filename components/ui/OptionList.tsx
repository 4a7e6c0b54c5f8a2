import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createSearchMatcher, normalizeText } from '@/lib/utils/text';

import { AppIcon } from './AppIcon';
import { RowContent } from './ListRow';
import { MessageView } from './MessageView';
import { SearchField } from './SearchField';
import { SheetList } from './SheetBody';
import { useAsyncPress } from './useAsyncPress';

/** Lists up to this length have no search field. */
const SEARCH_THRESHOLD = 7;

export type OptionValue = string | number | null;

export interface SelectOption<Value extends OptionValue = string> {
  value: Value;
  label: string;
  detail?: string;
  /** About 32 pt: SelectField also shows it in its box. */
  leading?: ReactNode;
}

export interface OptionListProps<Value extends OptionValue> {
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => unknown;
  emptyMessage?: string;
}

function OptionRow({
  option,
  isSelected,
  onPress,
}: {
  option: SelectOption<OptionValue>;
  isSelected: boolean;
  onPress: () => unknown;
}) {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={`-mx-2 min-h-[52px] flex-row items-center gap-3 rounded-2xl px-3 py-2 active:bg-fill ${isSelected ? 'bg-fill' : 'bg-card'}`}
    >
      <RowContent
        title={option.label}
        subtitle={option.detail}
        leading={option.leading}
        trailing={isSelected && <AppIcon icon={Check} color="primary" />}
      />
    </Pressable>
  );
}

/** A searchable, virtualized list of options: the child of a sheet that has `isList`. */
export function OptionList<Value extends OptionValue>({
  options,
  value,
  onSelect,
  emptyMessage = 'Nothing to choose from yet',
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    if (query === '') return options;
    const matchesQuery = createSearchMatcher(query);
    return options.filter(({ label, detail = '' }) =>
      matchesQuery(normalizeText(`${label} ${detail}`))
    );
  }, [options, query]);
  const isSearchable = options.length > SEARCH_THRESHOLD;

  return (
    <>
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchField
            variant="filled"
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <SheetList
        isFullHeight={isSearchable}
        data={matchingOptions}
        extraData={value}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={item.value === value}
            onPress={() => onSelect(item.value)}
          />
        )}
        ListEmptyComponent={
          <MessageView
            isPlain
            kind="noMatch"
            title={query ? 'No matches' : emptyMessage}
            message={query ? 'Check the spelling, or try fewer words.' : undefined}
          />
        }
      />
    </>
  );
}
