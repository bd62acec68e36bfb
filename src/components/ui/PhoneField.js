import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import { useState } from 'react';

import { CountrySheet } from './CountrySheet';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextField } from './TextField';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * Other props go to `TextField`.
 * @param {object} props
 * @param {{country: string, number: string}} props.value `country` is an ISO 3166-1 alpha-2 code.
 * @param {(value: {country: string, number: string}) => void} props.onChange
 */
export function PhoneField({ value, onChange, label = 'Phone number', ...fieldProps }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const callingCode = `+${getCountryCallingCode(value.country)}`;

  function handleChangeText(text) {
    // Pasted and autofilled numbers include a calling code, which selects the country.
    const international = parsePhoneNumberFromString(text);
    if (international?.country && international.isValid()) {
      onChange({ country: international.country, number: international.nationalNumber });
      return;
    }
    onChange({ ...value, number: text });
  }

  return (
    <>
      <TextField
        label={label}
        value={value.number}
        onChangeText={handleChangeText}
        keyboardType="phone-pad"
        prefix={
          <Touchable
            accessibilityLabel={`Country code ${callingCode}`}
            onPress={() => setIsSheetVisible(true)}
          >
            <Row>
              <Typography variant="bodyStrong">{callingCode}</Typography>
              <Icon name="chevron-down" size={16} />
            </Row>
          </Touchable>
        }
        {...fieldProps}
      />
      <CountrySheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        value={value.country}
        onChange={(country) => onChange({ ...value, country })}
      />
    </>
  );
}
