import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneField } from '../../../src/components/ui/PhoneField';
import { SheetProviders } from './SheetProviders';

function renderPhoneField() {
  const onChange = jest.fn();
  render(<PhoneField value={{ country: 'GB', number: '151' }} onChange={onChange} />, {
    wrapper: SheetProviders,
  });
  return onChange;
}

test('takes the country from a pasted international number', async () => {
  const onChange = renderPhoneField();

  fireEvent.changeText(await screen.findByLabelText('Phone number'), '+49 151 23456789');

  expect(onChange).toHaveBeenCalledWith({ country: 'DE', number: '15123456789' });
});

test('keeps the number when another country is selected', async () => {
  const onChange = renderPhoneField();

  fireEvent.press(screen.getByLabelText('Country code +44'));
  fireEvent.changeText(await screen.findByLabelText('Country or code'), 'turk');
  fireEvent.press(await screen.findByText('Türkiye'));

  expect(onChange).toHaveBeenCalledWith({ country: 'TR', number: '151' });
});
