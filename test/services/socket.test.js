import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSocketStatus } from '../../src/hooks/useSocketStatus';
import { endSession, startSession } from '../../src/services/session';
import { sendFrame, subscribeToFrames } from '../../src/services/socket/socket';
import { useSessionStore } from '../../src/stores/sessionStore';
import { fakeSocket } from '../support/fakeSocket';
import { advanceTimers } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

const fetchStage = jest.fn();

function ProbeScreen() {
  const { data: stage } = useQuery({ queryKey: ['orders', 'stage'], queryFn: fetchStage });
  return (
    <>
      <Text testID="status">{useSocketStatus()}</Text>
      <Text>{stage}</Text>
    </>
  );
}

function setFocused(isFocused) {
  return act(async () => focusManager.setFocused(isFocused));
}

function renderProbe(options) {
  return renderApp({ url: '/probe', routeOverrides: { probe: ProbeScreen }, ...options });
}

async function renderConnectedProbe() {
  await renderProbe();
  await fakeSocket.open();
  await advanceTimers(100);
  fetchStage.mockReset().mockResolvedValue('ready');
}

async function emitChanges(...resources) {
  await fakeSocket.replayFrames(
    resources.map((resource) => ({ type: 'resource.changed', data: { resource } })),
  );
  await advanceTimers(100);
}

beforeEach(() => {
  fetchStage.mockReset().mockResolvedValue('received');
  focusManager.setFocused(true);
});

describe('connection', () => {
  test('uses a socket token', async () => {
    await renderConnectedProbe();

    expect(fakeSocket.connections).toMatchObject([
      { url: 'wss://api.example.com/ws?token=socket-token' },
    ]);
  });

  test('is not opened while signed out', async () => {
    await renderProbe({ role: null });
    await advanceTimers(1000);

    expect(fakeSocket.connections).toEqual([]);
  });

  test('closes at sign-out without a retry', async () => {
    await renderConnectedProbe();

    await act(endSession);
    await advanceTimers(60_000);

    expect(fakeSocket.connections).toMatchObject([{ isClosed: true }]);
  });

  test('is replaced when the session changes', async () => {
    await renderConnectedProbe();

    await act(() => startSession({ token: 'other-token', ...createProfile({ role: 'manager' }) }));

    expect(fakeSocket.connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test.each([
    [true, 'connected'],
    [false, 'disconnected'],
  ])('with answersPings=%s is %s after a heartbeat', async (answersPings, expectedStatus) => {
    await renderConnectedProbe();
    fakeSocket.answersPings = answersPings;

    await advanceTimers(30_000);

    expect(screen.getByTestId('status')).toHaveTextContent(expectedStatus);
  });

  test('doubles the retry delay up to 30 seconds', async () => {
    await renderConnectedProbe();

    for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
      await fakeSocket.close();
      await advanceTimers(maxDelayMs / 2 - 1);
      expect(fakeSocket.connections.at(-1).isClosed).toBe(true);
      await advanceTimers(maxDelayMs / 2);
      expect(fakeSocket.connections.at(-1).isClosed).toBe(false);
    }
  });

  test('follows the network', async () => {
    await renderConnectedProbe();

    await setOnline(false);
    expect(screen.getByTestId('status')).toHaveTextContent('disconnected');
    await setOnline(true);

    expect(fakeSocket.connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test.each([
    [5000, [{ isClosed: false }]],
    [15_000, [{ isClosed: true }, { isClosed: false }]],
  ])('is open again after %i ms in the background', async (durationMs, expectedConnections) => {
    await renderConnectedProbe();

    await setFocused(false);
    await advanceTimers(durationMs);
    await setFocused(true);

    expect(fakeSocket.connections).toMatchObject(expectedConnections);
  });
});

describe('frames', () => {
  test('are sent only while connected', async () => {
    await renderProbe();

    expect(sendFrame('echo', { text: 'first' })).toBe(false);
    await fakeSocket.open();
    expect(sendFrame('echo', { text: 'second' })).toBe(true);

    expect(fakeSocket.sentFrames).toEqual([{ type: 'echo', data: { text: 'second' } }]);
  });

  test('reach a listener of their type until it unsubscribes', async () => {
    await renderConnectedProbe();
    const listener = jest.fn();
    const unsubscribe = subscribeToFrames('echo', listener);

    await fakeSocket.emitFrame('echo', { text: 'first' });
    await fakeSocket.emitFrame('other', { text: 'second' });
    unsubscribe();
    await fakeSocket.emitFrame('echo', { text: 'third' });

    expect(listener.mock.calls).toEqual([[{ text: 'first' }]]);
  });
});

describe('live updates', () => {
  test('refetch once for simultaneous changes', async () => {
    await renderConnectedProbe();

    await emitChanges('orders', 'clients', 'orders');

    expect(await screen.findByText('ready')).toBeOnTheScreen();
    expect(fetchStage).toHaveBeenCalledTimes(1);
  });

  test('ignore unrelated and unknown resources', async () => {
    await renderConnectedProbe();

    await emitChanges('salaries', 'unknown');

    expect(fetchStage).not.toHaveBeenCalled();
  });

  test('restart a first load that is in flight', async () => {
    fetchStage.mockReturnValueOnce(new Promise(() => {})).mockResolvedValue('ready');
    await renderProbe();

    await emitChanges('orders');

    expect(await screen.findByText('ready')).toBeOnTheScreen();
  });

  test('refetch after a reconnect', async () => {
    await renderConnectedProbe();

    await fakeSocket.close();
    await advanceTimers(1000);
    await fakeSocket.open();

    expect(await screen.findByText('ready')).toBeOnTheScreen();
  });

  test('reload the profile', async () => {
    await renderConnectedProbe();
    mockApi.onGet('/me').reply(200, { ...createProfile({ role: 'owner' }), sections: ['orders'] });

    await emitChanges('profile');

    expect(useSessionStore.getState().profile.sections).toEqual(['orders']);
  });
});
