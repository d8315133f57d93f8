import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { isServiceOffered, type Caregiver } from '../../../domain/caregiver';
import { rateCentsSchema, servicesSchema } from '../../../domain/contract/caregivers';
import { pesosTextSchema } from '../../../domain/fields';
import type { Cents } from '../../../domain/money';
import type { Service } from '../../../domain/schedule';

export const rateTextSchema = pesosTextSchema.pipe(rateCentsSchema);

function buildSizeFields<Schema extends z.ZodType>(schema: Schema) {
  return { small: schema, medium: schema, large: schema };
}

/** The text of a service that is switched off is kept in the form, but not validated. */
const serviceFormSchema = z
  .discriminatedUnion('isOffered', [
    z.object({ isOffered: z.literal(true), ...buildSizeFields(rateTextSchema) }),
    z.object({ isOffered: z.literal(false), ...buildSizeFields(z.string()) }),
  ])
  .transform((service) =>
    service.isOffered
      ? { small: service.small, medium: service.medium, large: service.large }
      : null,
  );

/** Parses the typed rates, then applies the server's schema. */
export const servicesFormSchema = z
  .object({
    ...servicesSchema.shape,
    rates: z.object({
      boarding: serviceFormSchema,
      daycare: serviceFormSchema,
      walk: serviceFormSchema,
    }),
  })
  .pipe(servicesSchema);

type ServicesFormValues = z.input<typeof servicesFormSchema>;
export type ServicesControl = Control<
  ServicesFormValues,
  unknown,
  z.output<typeof servicesFormSchema>
>;

/** Has no thousands separator: deleting the last digit of `1,200` would leave 1.20 pesos. */
function formatRateText(rateCents: Cents | undefined): string {
  return rateCents === undefined ? '' : `$${(rateCents / 100).toFixed(2).replace('.00', '')}`;
}

export function buildServicesFormValues({ profile, rates }: Caregiver): ServicesFormValues {
  const buildServiceValues = (service: Service) => ({
    isOffered: isServiceOffered(profile, service),
    small: formatRateText(rates[service]?.small),
    medium: formatRateText(rates[service]?.medium),
    large: formatRateText(rates[service]?.large),
  });
  return {
    rates: {
      boarding: buildServiceValues('boarding'),
      daycare: buildServiceValues('daycare'),
      walk: buildServiceValues('walk'),
    },
    dogsAtHome: profile.dogsAtHome,
    maxDogs: profile.maxDogs,
    homeCapacity: profile.homeCapacity,
    givesMedication: profile.givesMedication,
    walkAreas: profile.walkAreas,
  };
}
