import { useState } from 'react';
import { View } from 'react-native';

import { getBoroughName } from '../../../domain/boroughs';
import type { Address } from '../../../domain/place';
import { normalizeLine } from '../../../domain/text';
import { placeText } from '../../i18n/places';
import { Field } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { AddressSheet } from './AddressSheet';

interface AddressFieldProps {
  label: string;
  value: Address | null;
  /** Called only with an address whose pin and borough the user has confirmed. */
  onChange: (address: Address) => void;
  error?: string;
}

export function AddressField({ label, value, onChange, error }: AddressFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the sheet, so that closing it loses nothing that was typed.
  const [draftText, setDraftText] = useState<string | null>(null);
  const unconfirmedText = normalizeLine(draftText ?? '');
  const hasUnconfirmedText = unconfirmedText !== '' && unconfirmedText !== value?.text;
  const shownText = value?.text ?? placeText.address.empty;

  function confirmAddress(address: Address) {
    setIsOpen(false);
    setDraftText(null);
    onChange(address);
  }

  return (
    <Field
      label={label}
      error={error}
      hint={
        hasUnconfirmedText && !isOpen ? placeText.address.unconfirmed(unconfirmedText) : undefined
      }
    >
      <Touchable
        aria-label={`${label}: ${shownText}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-12 flex-row items-center gap-2.5 rounded-xl border bg-card px-3.5 py-2.5 ${error ? 'border-danger' : 'border-field-border'}`}
      >
        <Icon name={value ? 'location' : 'search'} color={value ? 'brand' : 'secondary'} />
        <View className="flex-1">
          <AppText color={value ? 'primary' : 'secondary'}>{shownText}</AppText>
          {value && (
            <AppText variant="small" color="secondary">
              {getBoroughName(value.borough)}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" />
      </Touchable>

      {isOpen && (
        <AddressSheet
          title={label}
          text={draftText ?? value?.text ?? ''}
          savedAddress={hasUnconfirmedText ? null : value}
          onChangeText={setDraftText}
          onConfirm={confirmAddress}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
