import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { ActionButton } from '../../../src/components/ui/ActionButton';
import { ConfirmSheet } from '../../../src/components/ui/ConfirmSheet';
import { TextField } from '../../../src/components/ui/TextField';
import { SheetProviders } from './SheetProviders';

function SheetExample({ onConfirm }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <ActionButton label="Open" onPress={() => setIsVisible(true)} />
      <ConfirmSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Cancel order?"
        confirmLabel="Confirm"
        onConfirm={onConfirm}
      >
        <TextField label="Reason" />
      </ConfirmSheet>
    </>
  );
}

async function openSheet(onConfirm = jest.fn()) {
  render(<SheetExample onConfirm={onConfirm} />, { wrapper: SheetProviders });
  fireEvent.press(screen.getByText('Open'));
  await screen.findByText('Cancel order?');
}

test('closes after a successful confirmation', async () => {
  await openSheet();

  fireEvent.press(screen.getByText('Confirm'));

  await waitFor(() => expect(screen.queryByText('Cancel order?')).not.toBeOnTheScreen());
});

test('shows the error of a rejected confirmation', async () => {
  await openSheet(() => Promise.reject(new Error('request failed')));

  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('reopens after it was closed', async () => {
  await openSheet();

  fireEvent.press(screen.getByText('Cancel'));
  fireEvent.press(await screen.findByText('Open'));

  expect(await screen.findByText('Cancel order?')).toBeOnTheScreen();
});

test('closes on the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByText('Cancel order?')).not.toBeOnTheScreen();
});

test('renders text fields with the sheet input adapter', async () => {
  await openSheet();

  expect(screen.getByLabelText('Reason')).toHaveProp('testID', 'sheet-input');
});
