// The currencies and time zones that a restaurant can have.
import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import currencyCodes from 'currency-codes';
import { z } from 'zod';

// ISO 4217 also lists metals and accounting units, and Intl also lists currencies of the past.
const namedByIntl = Intl.supportedValuesOf('currency');
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const inUse = currencyCodes.codes().filter((code) => namedByIntl.includes(code));

export const choices = {
  currencies: inUse.map((code) => ({ code, name: currencyNames.of(code) })),
  timeZones: [
    ...rawTimeZones.map(({ name, group, countryName, countryCode, mainCities }) => ({
      name,
      aliases: group,
      country: countryName,
      cities: mainCities,
      currency: countryToCurrency[countryCode],
    })),
    { name: 'UTC', aliases: ['UTC', 'Etc/UTC'], country: 'Coordinated Universal Time', cities: [] },
  ].sort((a, b) => a.name.localeCompare(b.name, 'en')),
};

const zoneSpellings = new Map(
  choices.timeZones.flatMap(({ aliases }) => aliases).map((name) => [name.toLowerCase(), name]),
);

// Abbreviations such as CET and IST are refused, because they name different zones to different programs.
function readZone(typed) {
  const written = typed
    .trim()
    .replace(/ ?\/ ?/g, '/')
    .replaceAll(' ', '_');
  const listed = zoneSpellings.get(written.toLowerCase());
  if (listed !== 'UTC' && !written.includes('/')) return '';
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: written }).resolvedOptions();
    return listed ?? timeZone;
  } catch {
    return '';
  }
}

const CURRENCY_HELP = 'Give the currency’s ISO 4217 code, such as EUR.';

export const currencyField = z
  .string(CURRENCY_HELP)
  .trim()
  .toUpperCase()
  .refine((code) => namedByIntl.includes(code), CURRENCY_HELP);

export const timeZoneField = z
  .string('Name the time zone by region and city, such as Europe/Rome.')
  .overwrite(readZone)
  .min(1);
