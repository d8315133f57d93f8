import { View } from 'react-native';

import { getBoroughName, type BoroughId } from '../../../domain/boroughs';
import type { PointLocation } from '../../../domain/place';
import type { Resource } from '../../hooks/resource';
import { placeText } from '../../i18n/places';
import { Field } from '../form/Field';
import { ErrorNotice, Notice } from '../ui/Notice';
import { PillGroup } from '../ui/Pill';
import { Spinner } from '../ui/Spinner';

interface BoroughChoiceProps {
  /** Where the pin is. Its data is null outside the service area. */
  location: Resource<PointLocation | null>;
  value: BoroughId | undefined;
  onChange: (borough: BoroughId) => void;
}

/** Offers the boroughs at or beside a pin, or says why there are none. */
export function BoroughChoice({ location, value, onChange }: BoroughChoiceProps) {
  if (location.data === null) {
    const { title, text } = placeText.outside;
    return <Notice tone="warning" icon="map" title={title} text={text} />;
  }

  if (!location.data && location.error) {
    return <ErrorNotice error={location.error} onRetry={location.retry} />;
  }

  const label = placeText.address.borough;
  const options = location.data?.allowedBoroughs.map((borough) => ({
    value: borough,
    label: getBoroughName(borough),
  }));
  return (
    <Field label={label}>
      {options ? (
        <PillGroup label={label} options={options} value={value} onChange={onChange} />
      ) : (
        <View className="h-11 w-11 justify-center">
          <Spinner />
        </View>
      )}
    </Field>
  );
}
