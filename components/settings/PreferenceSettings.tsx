import { CAPACITY_UNIT_OPTIONS, TEMPERATURE_UNIT_OPTIONS } from '@/components/tanks/unitOptions';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FieldRow } from '@/components/ui/FieldFrame';
import { FormSection } from '@/components/ui/FormScreen';
import { SelectField } from '@/components/ui/SelectField';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { joinDetails } from '@/lib/utils/text';

import { CURRENCY_NAMES } from './currencyNames';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSettings() {
  const { temperatureUnit, capacityUnit, currency } = useFormat();
  const appearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();
  const currencies = new Set([
    useServices().locale.currency,
    currency,
    ...Object.keys(CURRENCY_NAMES),
  ]);

  return (
    <FormSection title="Units and look">
      <FieldRow>
        <ChoiceField
          label="Temperature"
          className="flex-1"
          options={TEMPERATURE_UNIT_OPTIONS}
          value={temperatureUnit}
          onChange={(value) => updateSettings({ temperatureUnit: value })}
        />
        <ChoiceField
          label="Capacity"
          className="flex-1"
          options={CAPACITY_UNIT_OPTIONS}
          value={capacityUnit}
          onChange={(value) => updateSettings({ capacityUnit: value })}
        />
      </FieldRow>
      <SelectField
        label="Currency"
        hint="Past sales keep their own currency."
        options={Array.from(currencies, (code) => ({
          value: code,
          label: joinDetails(code, CURRENCY_NAMES[code]),
        }))}
        value={currency}
        onChange={(value) => updateSettings({ currency: value })}
      />
      <ChoiceField
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </FormSection>
  );
}
