import { View } from 'react-native';

import { getBoroughName } from '../../../domain/boroughs';
import { hasStayRates } from '../../../domain/caregiver';
import type { PublicCaregiver } from '../../../domain/contract/caregivers';
import { DOG_SIZES } from '../../../domain/dog';
import type { SizeRates } from '../../../domain/price';
import { SERVICES, type Service } from '../../../domain/schedule';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { commonText } from '../../i18n/common';
import { formatList, formatMoneyShort } from '../../i18n/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Icon, SERVICE_ICONS } from '../ui/Icon';
import { FactGrid, type Fact } from './FactGrid';

const text = caregiverProfileText.rates;

function ServiceRates({ service, rates }: { service: Service; rates: SizeRates }) {
  return (
    <View className="gap-2 border-b border-border pb-4">
      <View accessible className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={SERVICE_ICONS[service]} size={18} color="brand" />
        <AppText variant="bodyStrong">{commonText.services[service]}</AppText>
        <AppText variant="small" color="secondary">
          {commonText.serviceUnits[service]}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {DOG_SIZES.map((size) => (
          <View
            key={size}
            accessible
            className="min-w-[30%] grow items-center rounded-xl bg-page px-1 py-2"
          >
            <AppText variant="detail" color="secondary">
              {commonText.dogSizes[size]}
            </AppText>
            <AppText variant="bodyStrong">{formatMoneyShort(rates[size])}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

function listServiceFacts({ profile, rates }: PublicCaregiver): Fact[] {
  const capacity: Fact = {
    icon: 'home-outline',
    label: text.capacityLabel,
    value: text.upTo(profile.homeCapacity),
  };
  return [
    { icon: 'paw-outline', label: text.maxDogsLabel, value: text.upTo(profile.maxDogs) },
    ...(hasStayRates(rates) ? [capacity] : []),
    {
      icon: 'medkit-outline',
      label: text.medicationLabel,
      value: text.medication(profile.givesMedication),
    },
  ];
}

export function RatesCard({ caregiver }: { caregiver: PublicCaregiver }) {
  const { profile, rates } = caregiver;
  if (SERVICES.every((service) => !rates[service])) {
    return <AppText color="secondary">{text.none}</AppText>;
  }

  return (
    <>
      <Card className="gap-4">
        {SERVICES.map(
          (service) =>
            rates[service] && (
              <ServiceRates key={service} service={service} rates={rates[service]} />
            ),
        )}
        <FactGrid facts={listServiceFacts(caregiver)} />
        {rates.walk && (
          <FactRow
            icon="map-outline"
            label={text.walkAreasLabel}
            value={formatList(profile.walkAreas.map(getBoroughName))}
          />
        )}
      </Card>
      <AppText variant="detail" color="secondary">
        {text.note}
      </AppText>
    </>
  );
}
