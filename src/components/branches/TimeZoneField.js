import { COUNTRY_NAMES } from '../../constants/countries';
// Hermes has no Intl.supportedValuesOf. The file lists the zones of the IANA database's zone.tab.
import TIME_ZONE_COUNTRIES from '../../constants/timeZoneCountries.json';
import { FormSelectField } from '../forms/FormSelectField';

const TIME_ZONE_OPTIONS = Object.entries(TIME_ZONE_COUNTRIES).map(([timeZone, countryCode]) => ({
  value: timeZone,
  label: timeZone.split('/').pop().replaceAll('_', ' '),
  subtitle: COUNTRY_NAMES[countryCode],
}));

export function TimeZoneField({ control, name }) {
  return (
    <FormSelectField
      control={control}
      name={name}
      label="Time zone"
      options={TIME_ZONE_OPTIONS}
      searchPlaceholder="City or country"
      noResultsMessage="No time zone found. Try your country."
    />
  );
}
