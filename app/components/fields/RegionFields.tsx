import { rawTimeZones } from '@vvo/tzdb';

import { CURRENCIES } from '../../utils/currencies';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

type RegionFieldProps = FieldProps<string> & { hint?: string; isDisabled?: boolean };

const getCityName = (timezone: string) => timezone.replace(/^.*\//, '').replaceAll('_', ' ');

const TIMEZONE_OPTIONS = rawTimeZones
  .map((zone) => ({
    value: zone.name,
    label: `${getCityName(zone.name)}, ${zone.countryName}`,
    description: `${zone.alternativeName} · UTC${zone.rawFormat.slice(0, '+00:00'.length)}`,
    keywords: [...zone.mainCities, ...zone.group, zone.abbreviation].join(' '),
  }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, currency, countries }) => ({
  value: code,
  label: `${currency} (${code})`,
  keywords: countries.join(' '),
}));

/** An IANA timezone, searched by city, country or name. */
export function TimezoneField(props: RegionFieldProps) {
  return (
    <SelectField
      label="Timezone"
      options={TIMEZONE_OPTIONS}
      valueLabel={getCityName(props.value)}
      {...props}
    />
  );
}

/** An ISO 4217 currency, searched by name, code or country. */
export function CurrencyField(props: RegionFieldProps) {
  return (
    <SelectField label="Currency" options={CURRENCY_OPTIONS} valueLabel={props.value} {...props} />
  );
}
