// A restaurant's name, currency and zone, as asked for when linking it and when correcting it.
import { restaurantNameField } from '@tillsight/core/fields';
import { dotted } from '@tillsight/core/text';
import { getCalendars } from 'expo-localization';
import { z } from 'zod';
import { FormField, Loadable, SelectField, SkeletonRows } from '../../../components/molecules';
import { useLive } from '../../../sync/useLive';
import { CHOICES } from './api';

export const DETAIL_FIELDS = { name: restaurantNameField, currency: z.string(), timeZone: z.string() };

/** Those of the owner's latest restaurant, else those of the place that the device is in. */
export function likelyDetails({ timeZones }, latest) {
  const here = timeZones.find(({ aliases }) => aliases.includes(getCalendars()[0].timeZone));
  return {
    timeZone: latest?.timeZone ?? here?.name ?? 'UTC',
    currency: latest?.currency ?? here?.currency ?? 'EUR',
  };
}

export const WithChoices = ({ children }) => (
  <Loadable query={useLive(CHOICES, { refetchInterval: false })} skeleton={<SkeletonRows count={3} />}>
    {children}
  </Loadable>
);

export function DetailFields({ form, choices, currencyHint }) {
  const currencies = choices.currencies.map(({ code, name }) => ({
    value: code,
    label: `${code} · ${name}`,
  }));
  const zones = choices.timeZones.map(({ name, country, cities }) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    detail: dotted(country, cities.join(', ')),
  }));
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="Restaurant name"
        icon="storefront-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        form={form}
        as={SelectField}
        name="currency"
        label="Currency"
        icon="cash-outline"
        placeholder="Code or name"
        options={currencies}
        hint={currencyHint}
      />
      <FormField
        form={form}
        as={SelectField}
        name="timeZone"
        label="Time zone"
        icon="globe-outline"
        placeholder="City or country"
        options={zones}
        hint="Where the restaurant is. Its days and times follow this zone."
      />
    </>
  );
}
