import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '../../src/services/session';
import { usePushPromptStore, usePushStore } from '../../src/stores/pushStore';
import { createFakeNotifications } from '../support/fakeAdapters';
import { fakeSocket } from '../support/fakeSocket';
import { pressButton } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { mockApi, renderApp } from '../support/renderApp';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'orderReady',
  recordType: 'order',
  recordId: 'record-1',
  title: 'Your wheels are ready',
  body: 'You can pick up order #7 at Main Street.',
  isRead: false,
  createdAt: '2027-01-05T10:00:00+01:00',
};

beforeEach(() => {
  usePushStore.setState(usePushStore.getInitialState());
  usePushPromptStore.setState({ isDismissed: false });
});

function listPostedUrls() {
  return mockApi.history.post.map(({ url }) => url);
}

async function renderInbox({ role = 'client', items = [NOTIFICATION], ...deviceState } = {}) {
  const notifications = createFakeNotifications(deviceState);
  mockApi.onGet('/notifications').reply(200, { items, nextCursor: null });
  mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: items.length });
  const view = await renderApp({ url: '/notifications', role, adapters: { notifications } });
  return { ...view, notifications };
}

describe('inbox', () => {
  test.each([
    ['client', 'order', '/my/orders/record-1'],
    ['client', 'appointment', '/my/visits/record-1'],
    ['manager', 'order', '/orders/record-1'],
    ['manager', 'appointment', '/appointments/record-1'],
    ['manager', 'handover', '/cash/handovers/record-1'],
    ['manager', 'payment', '/money/payments/record-1'],
  ])('a %s opens the %s at %s', async (role, recordType, expectedPath) => {
    const { getPathname } = await renderInbox({ role, items: [{ ...NOTIFICATION, recordType }] });

    await pressButton(/Your wheels are ready/);

    expect(getPathname()).toBe(expectedPath);
    expect(listPostedUrls()).toEqual(['/notifications/notification-1/read']);
  });

  test('Mark all as read clears the app icon badge', async () => {
    const { notifications } = await renderInbox();
    await waitFor(() => expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(1));
    mockApi.onPost('/notifications/read').reply(200, { unreadCount: 0 });
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 0 });

    await pressButton('Mark all as read');

    await waitFor(() => expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(0));
  });

  test('the app icon badge adds unread chats to unread notifications', async () => {
    mockApi.onGet('/chat-unread-count').reply(200, { count: 2 });

    const { notifications } = await renderInbox();

    await waitFor(() => expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(3));
  });

  test('the toast of a live notification opens its record', async () => {
    const { getPathname } = await renderInbox({ items: [] });
    await screen.findByText('No notifications yet');

    await fakeSocket.emitFrame('notification.new', NOTIFICATION);
    await pressButton('Open');

    expect(getPathname()).toBe('/my/orders/record-1');
  });
});

describe('permission', () => {
  test('the token is registered only after Turn on', async () => {
    await renderInbox({ permission: 'undetermined' });
    await screen.findByText('Get notified');
    expect(listPostedUrls()).toEqual([]);

    await pressButton('Turn on');

    await waitFor(() => expect(listPostedUrls()).toEqual(['/push-tokens']));
  });

  test('Not now reduces the prompt to a link', async () => {
    await renderInbox({ permission: 'undetermined' });

    await pressButton('Not now');

    expect(screen.queryByText('Get notified')).toBeNull();
    expect(screen.getByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
  });

  test('a denied permission leads to the system settings', async () => {
    const { adapters } = await renderInbox({ permission: 'denied' });

    await pressButton('Open settings');

    expect(adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });

  test('signing out invalidates the device token', async () => {
    const { notifications } = await renderInbox({ permission: 'granted' });
    await screen.findByText('Your wheels are ready');

    await act(endSession);

    expect(notifications.resetDevice).toHaveBeenCalledTimes(1);
  });
});

describe('a push that launches the app', () => {
  const launchTap = { ...NOTIFICATION, companyId: 'company-2', userId: 'user-client' };

  function replyToSwitch(role) {
    mockApi.onPost('/companies/switch').reply(200, { ...createProfile({ role }), token: 'next' });
  }

  test('opens its record', async () => {
    const { getPathname } = await renderInbox({ launchTap });

    await waitFor(() => expect(getPathname()).toBe('/my/orders/record-1'));
  });

  test('switches to the membership that it was sent to', async () => {
    replyToSwitch('client');

    const { getPathname } = await renderInbox({ role: 'owner', launchTap });

    await waitFor(() => expect(getPathname()).toBe('/my/orders/record-1'));
  });

  test('opens nothing when it was sent to another account', async () => {
    replyToSwitch('technician');

    const { getPathname } = await renderInbox({ role: 'technician', launchTap });
    await screen.findByText('Your wheels are ready');

    expect(listPostedUrls()).toEqual(['/companies/switch']);
    expect(getPathname()).toBe('/notifications');
  });
});
