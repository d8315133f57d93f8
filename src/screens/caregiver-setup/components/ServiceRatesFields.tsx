import type { PropsWithChildren } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DOG_SIZES, type DogSize } from '../../../../domain/dog';
import { calculatePrice } from '../../../../domain/price';
import type { Service } from '../../../../domain/schedule';
import { FormTextField } from '../../../components/form/FormTextField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { servicesText as text } from '../../../i18n/caregiverServices';
import { commonText } from '../../../i18n/common';
import { formatMoneyShort } from '../../../i18n/format';
import { rateTextSchema, type ServicesControl } from '../servicesForm';

interface ServiceProps {
  control: ServicesControl;
  service: Service;
}

/** The total for one dog and one unit, or a dash while `rateText` is not a valid rate. */
function formatOwnerPrice(rateText: string, size: DogSize): string {
  const { data: rateCents } = rateTextSchema.safeParse(rateText);
  if (rateCents === undefined) return '—';
  const rates = { small: rateCents, medium: rateCents, large: rateCents };
  return formatMoneyShort(calculatePrice(rates, [size], 1).totalCents);
}

function RateField({ control, service, size }: ServiceProps & { size: DogSize }) {
  const name = `rates.${service}.${size}` as const;
  const rateText = useWatch({ control, name });
  return (
    <View className="flex-row gap-4">
      <View className="flex-1">
        <FormTextField
          control={control}
          name={name}
          label={text.sizeLabel(size)}
          aria-label={text.rateLabel(service, size)}
          placeholder={text.ratePlaceholder(service)}
          inputMode="decimal"
        />
      </View>
      <View accessible className="items-end gap-1.5">
        <AppText variant="small" color="secondary">
          {text.ownerPays}
        </AppText>
        <AppText variant="bodyStrong" color="brand" className="py-3">
          {formatOwnerPrice(rateText, size)}
        </AppText>
      </View>
    </View>
  );
}

/** A service's switch and, while it is on, its three rates followed by `children`. */
export function ServiceRatesFields({
  control,
  service,
  children,
}: PropsWithChildren<ServiceProps>) {
  const { field } = useController({ control, name: `rates.${service}.isOffered` });
  return (
    <Card className="gap-3">
      <SwitchRow
        label={commonText.services[service]}
        hint={text.descriptions[service]}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <View className="gap-3 border-t border-border pt-3">
          {DOG_SIZES.map((size) => (
            <RateField key={size} control={control} service={service} size={size} />
          ))}
          {children}
        </View>
      )}
    </Card>
  );
}
