import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Address, Place, SearchLocation } from '../../../domain/place';
import { normalizeLine } from '../../../domain/text';
import { useAddressPin } from '../../hooks/places/useAddressPin';
import { placeText } from '../../i18n/places';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { completeAddressText, validateAddressText } from './addressText';
import { BoroughChoice } from './BoroughChoice';
import { DistantPinNotice } from './DistantPinNotice';
import { PinPicker } from './PinPicker';
import { PlaceSearch } from './PlaceSearch';

const addressText = placeText.address;

interface AddressSheetProps {
  title: string;
  text: string;
  /** Opens the sheet at this address's pin instead of at the search. */
  savedAddress: Address | null;
  onChangeText: (text: string) => void;
  onConfirm: (address: Address) => void;
  onClose: () => void;
}

/** Two steps in one sheet: find the address, then confirm its pin and borough. */
export function AddressSheet({
  title,
  text,
  savedAddress,
  onChangeText,
  onConfirm,
  onClose,
}: AddressSheetProps) {
  const { pin, setPin, location, borough } = useAddressPin(savedAddress);
  // The text for which the pin was placed.
  const [pinnedText, setPinnedText] = useState(text);

  function selectPlace(place: Place | SearchLocation) {
    Keyboard.dismiss();
    const completedText = completeAddressText(text, place.label);
    onChangeText(completedText);
    setPinnedText(completedText);
    setPin(place);
  }

  if (!pin) {
    return (
      <Sheet isFullHeight title={title} onClose={onClose}>
        <PlaceSearch
          label={addressText.inputLabel}
          placeholder={addressText.placeholder}
          text={text}
          onChangeText={onChangeText}
          onSelectPlace={selectPlace}
          onSelectCurrentLocation={selectPlace}
        />
      </Sheet>
    );
  }

  const textError = validateAddressText(text);
  const isLocating = location.data === undefined && !location.error;
  const pinError = location.data === null ? addressText.pinOutside : addressText.pinUnchecked;
  const confirmButton = (
    <Button
      label={addressText.confirm}
      isLoading={isLocating}
      disabledReason={borough || isLocating ? textError : pinError}
      onPress={() => {
        if (borough) onConfirm({ text: normalizeLine(text), lat: pin.lat, lng: pin.lng, borough });
      }}
    />
  );

  return (
    <Sheet isFullHeight title={addressText.confirmTitle} onClose={onClose} footer={confirmButton}>
      <TextField
        label={addressText.inputLabel}
        value={text}
        onChangeText={onChangeText}
        error={textError}
        hint={/\d/.test(text) ? undefined : addressText.numberHint}
        autoCorrect={false}
      />
      {text !== pinnedText && !textError && (
        <DistantPinNotice query={normalizeLine(text)} pin={pin} onSelectPlace={selectPlace} />
      )}
      <PinPicker
        key={pinnedText}
        pin={pin}
        onMove={(point) => setPin({ ...pin, ...point, borough: null })}
      />
      <BoroughChoice
        location={location}
        value={borough}
        onChange={(selectedBorough) => setPin({ ...pin, borough: selectedBorough })}
      />
      <Button
        variant="text"
        size="compact"
        icon="search"
        label={addressText.searchAgain}
        onPress={() => setPin(null)}
      />
    </Sheet>
  );
}
