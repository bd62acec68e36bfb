import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ActionButton } from '../../../src/components/ui/ActionButton';

test('ignores a second press while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<ActionButton label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
});

test('is enabled again after onPress resolves', async () => {
  render(<ActionButton label="Save" onPress={async () => {}} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(screen.getByRole('button')).toBeEnabled();
});
