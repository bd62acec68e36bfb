import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';

import { COUNTRY_NAMES } from '../../constants/countries';
import { matchesSearch } from '../../utils/search';
import { Divider } from './Divider';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

const COUNTRIES = Object.entries(COUNTRY_NAMES).map(([code, name]) => ({
  code,
  name,
  callingCode: `+${getCountryCallingCode(code)}`,
}));

function findCountries(searchText, selectedCode) {
  const matches = COUNTRIES.filter((country) => matchesSearch(searchText, Object.values(country)));
  return [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
}

/** @param {{visible: boolean, onClose: () => void, value: string, onChange: (countryCode: string) => void}} props */
export function CountrySheet({ visible, onClose, value, onChange }) {
  function selectCountry(code) {
    onClose();
    onChange(code);
  }

  return (
    <Sheet fullHeight scroll={false} visible={visible} onClose={onClose} title="Country">
      <CountryList selectedCode={value} onSelect={selectCountry} />
    </Sheet>
  );
}

function CountryList({ selectedCode, onSelect }) {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField placeholder="Country or code" value={searchText} onChangeText={setSearchText} />
      <BottomSheetFlatList
        data={findCountries(searchText, selectedCode)}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Typography color="mutedText" align="center">
            No country found. Try its calling code.
          </Typography>
        }
        renderItem={({ item }) => (
          <OptionRow
            title={item.name}
            value={item.callingCode}
            selected={item.code === selectedCode}
            onPress={() => onSelect(item.code)}
          />
        )}
      />
    </>
  );
}
