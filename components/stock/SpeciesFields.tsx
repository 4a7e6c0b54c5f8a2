import Search from 'lucide-react-native/icons/search';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormControls';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import type { GroupForm } from '@/hooks/stock/useGroupForm';
import {
  useSpeciesSuggestions,
  type SpeciesSuggestions,
} from '@/hooks/stock/useSpeciesSuggestions';
import type { SpeciesNames } from '@/lib/domain/stock/search';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function getLookupHint({ suggestions, lookupStatus }: SpeciesSuggestions): string | undefined {
  if (lookupStatus === 'error')
    return 'Species lookup isn’t available now. The name saves as you type it.';
  if (suggestions.length > 0) return undefined;
  if (lookupStatus === 'loading') return 'Searching…';
  return lookupStatus === 'success'
    ? 'No match in the species list. The name saves as you type it.'
    : undefined;
}

/** The common name with its suggestions, the variant and the scientific name. */
export function SpeciesFields({
  form: { control, setValue },
  autoFocus,
}: {
  form: GroupForm;
  autoFocus: boolean;
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'commonName' });
  const scientificName = useController({ control, name: 'scientificName' });
  const [isSearching, setIsSearching] = useState(false);
  const isScientificNameSuggested = useRef(false);
  const lookup = useSpeciesSuggestions(isSearching ? value : '');
  const stopSearching = () => setIsSearching(false);

  function setScientificName(name: string, speciesRef: string | null) {
    setValue('scientificName', name, CHANGE_OPTIONS);
    setValue('speciesRef', speciesRef, CHANGE_OPTIONS);
    isScientificNameSuggested.current = false;
  }

  function changeCommonName(text: string) {
    onChange(text);
    setIsSearching(true);
    if (isScientificNameSuggested.current) setScientificName('', null);
  }

  function selectSpecies(species: SpeciesNames) {
    onChange(species.commonName);
    setScientificName(species.scientificName ?? '', species.speciesRef);
    isScientificNameSuggested.current = true;
    stopSearching();
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Species"
        isRequired
        placeholder="Guppy, cory, L046…"
        prefix={<AppIcon icon={Search} />}
        autoFocus={autoFocus}
        autoCorrect={false}
        value={value}
        error={fieldState.error?.message}
        hint={getLookupHint(lookup)}
        onChangeText={changeCommonName}
        onSubmitEditing={stopSearching}
      />
      {lookup.suggestions.length > 0 && (
        <RowGroup>
          {lookup.suggestions.map(({ species, isRecorded }) => (
            <ListRow
              key={`${species.commonName} ${species.speciesRef}`}
              title={species.commonName}
              trailing={isRecorded && 'Yours'}
              accessibilityLabel={[species.commonName, species.scientificName]
                .filter(Boolean)
                .join(', ')}
              onPress={() => selectSpecies(species)}
            >
              {!!species.scientificName && (
                <AppText variant="meta" className="italic">
                  {species.scientificName}
                </AppText>
              )}
            </ListRow>
          ))}
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="variant"
        label="Variant"
        placeholder="Strain, color or locality"
        autoCapitalize="words"
        onFocus={stopSearching}
      />
      <TextField
        label="Scientific name"
        placeholder="Optional"
        autoCorrect={false}
        value={scientificName.field.value}
        error={scientificName.fieldState.error?.message}
        onChangeText={(text) => setScientificName(text, null)}
        onFocus={stopSearching}
      />
    </>
  );
}
