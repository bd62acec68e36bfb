import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderApp } from '../support/renderApp';

test('an unknown link shows the not-found screen', async () => {
  await renderApp({ url: '/unknown' });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test.each([
  ['owner', '/'],
  [null, '/sign-in'],
])('the not-found screen takes role %s to %s', async (role, expectedPathname) => {
  await renderApp({ url: '/unknown', role });

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  await waitFor(() => expect(screen).toHavePathname(expectedPathname));
});

test('a crashed screen recovers through Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function CrashingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderApp({ url: '/crash', routeOverrides: { crash: CrashingScreen } });

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
