import { getCountryCallingCode } from 'libphonenumber-js';

import { COUNTRY_NAMES } from '../../constants/countries';
import { SearchableOptionSheet } from './SearchableOptionSheet';

const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES).map(([countryCode, name]) => ({
  value: countryCode,
  label: name,
  detail: `+${getCountryCallingCode(countryCode)}`,
}));

/** @param {{visible: boolean, onClose: () => void, value: string, onChange: (countryCode: string) => void}} props */
export function CountrySheet(props) {
  return (
    <SearchableOptionSheet
      title="Country"
      options={COUNTRY_OPTIONS}
      searchPlaceholder="Country or code"
      noResultsMessage="No country found. Try its calling code."
      {...props}
    />
  );
}
