import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { getBoroughName } from '../../../../domain/boroughs';
import { Field } from '../../../components/form/Field';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { walkAreasText as text } from '../../../i18n/caregiverServices';
import type { ServicesControl } from '../servicesForm';
import { WalkAreasSheet } from './WalkAreasSheet';

export function WalkAreasField({ control }: { control: ServicesControl }) {
  const { field, fieldState } = useController({ control, name: 'walkAreas' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Field label={text.title} hint={text.hint} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2 pb-1">
        {field.value.map((id) => (
          <Chip key={id} tone="brand" label={getBoroughName(id)} />
        ))}
      </View>
      <Button
        variant="secondary"
        size="compact"
        icon="map-outline"
        label={text.edit}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WalkAreasSheet
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
