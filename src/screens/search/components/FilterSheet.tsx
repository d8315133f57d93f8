import { useState } from 'react';
import { View } from 'react-native';

import { pesosTextSchema } from '../../../../domain/fields';
import { parsePesos } from '../../../../domain/money';
import type { Service } from '../../../../domain/schedule';
import {
  listToggleFilters,
  NO_FILTERS,
  type SearchFilters,
} from '../../../../domain/search/filters';
import { DEFAULT_RADIUS_KM, RADIUS_OPTIONS_KM } from '../../../../domain/search/radius';
import { Field } from '../../../components/form/Field';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { PillGroup, type Option } from '../../../components/ui/Pill';
import { Sheet } from '../../../components/ui/Sheet';
import { searchText } from '../../../i18n/search';
import { describeIssue } from '../../../i18n/validation';

const text = searchText.filters;

const RADIUS_OPTIONS = RADIUS_OPTIONS_KM.map((value) => ({
  value,
  label: text.radiusOption(value),
}));
const RATING_OPTIONS: Option<number | null>[] = [
  { value: null, label: text.anyRating },
  ...[4, 4.5, 4.8].map((value) => ({ value, label: text.ratingOption(value) })),
];

interface FilterSheetProps {
  service: Service;
  filters: SearchFilters;
  radiusKm: number;
  /** Undefined while the count is loading. */
  resultCount: number | undefined;
  onChange: (changes: { filters?: SearchFilters; radiusKm?: number }) => void;
  onClose: () => void;
}

function findAmountError(amountText: string): string | undefined {
  if (amountText.trim() === '') return undefined;
  return pesosTextSchema.safeParse(amountText, { error: describeIssue }).error?.issues[0]?.message;
}

/** Each change applies at once, so that the button can show how many caregivers are left. */
export function FilterSheet({
  service,
  filters,
  radiusKm,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps) {
  const [maxTotalText, setMaxTotalText] = useState(
    filters.maxTotalCents === null ? '' : String(filters.maxTotalCents / 100),
  );
  const maxTotalError = findAmountError(maxTotalText);

  function updateFilters(changes: Partial<SearchFilters>) {
    onChange({ filters: { ...filters, ...changes } });
  }

  function updateMaxTotal(amountText: string) {
    setMaxTotalText(amountText);
    updateFilters({ maxTotalCents: parsePesos(amountText) });
  }

  function resetFilters() {
    setMaxTotalText('');
    onChange({ filters: NO_FILTERS, radiusKm: DEFAULT_RADIUS_KM });
  }

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={
        <View className="flex-row items-start gap-2">
          <Button variant="text" label={text.clear} onPress={resetFilters} className="-ml-4" />
          <Button
            label={resultCount === undefined ? text.showResults : text.showCount(resultCount)}
            disabledReason={maxTotalError && text.checkMaxTotal}
            onPress={onClose}
            className="flex-1"
          />
        </View>
      }
    >
      <TextField
        label={text.labels.maxTotalCents}
        hint={text.maxTotalHint}
        placeholder={text.maxTotalPlaceholder}
        inputMode="decimal"
        returnKeyType="done"
        value={maxTotalText}
        error={maxTotalError}
        onChangeText={updateMaxTotal}
      />
      <Field label={text.radius}>
        <PillGroup
          label={text.radius}
          options={RADIUS_OPTIONS}
          value={radiusKm}
          onChange={(value) => onChange({ radiusKm: value })}
        />
      </Field>
      <Field label={text.labels.minRating}>
        <PillGroup
          label={text.labels.minRating}
          options={RATING_OPTIONS}
          value={filters.minRating}
          onChange={(minRating) => updateFilters({ minRating })}
        />
      </Field>
      {listToggleFilters(service).map((name) => (
        <SwitchRow
          key={name}
          label={text.labels[name]}
          hint={text.hints[name]}
          value={filters[name]}
          onChange={(value) => updateFilters({ [name]: value })}
        />
      ))}
    </Sheet>
  );
}
