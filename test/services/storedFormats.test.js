// A phone can hold unsent work when the app is updated. The fixture is what version 0.1.0 stores, so
// never edit it: a new format needs a migration and a fixture of its own.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { useChatStore } from '../../src/stores/chatStore';
import storedData from '../cases/storedFormatsV1.json';
import { createFakeAdapters } from '../support/fakeAdapters';
import { fakeSocket } from '../support/fakeSocket';
import { mockApi, renderApp } from '../support/renderApp';

function getStoredEntry(entryId) {
  return storedData.asyncStorage[`rimsmith.queue.v1.user-1.${entryId}`];
}

async function renderUpdatedApp({ url = '/sync', isOnline }) {
  const { secureStore, fileStore } = createFakeAdapters();
  for (const [key, text] of Object.entries(storedData.secureStore)) {
    await secureStore.setItem(key, text);
  }
  for (const [key, value] of Object.entries(storedData.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const fileName of storedData.fileNames) {
    await fileStore.saveFile(`file:///${fileName}`, fileName);
  }
  await renderApp({ url, isOnline, role: null, adapters: { secureStore, fileStore } });
}

function findRequest(path) {
  return mockApi.history.find(({ method, url }) => method !== 'get' && url === path);
}

beforeEach(() => {
  mockApi.onPost('/clients').reply(201, getStoredEntry('client-1').preview.client);
  mockApi.onPost('/orders/order-1/photos').reply(201, { id: 'photo-1', kind: 'before' });
  mockApi.onPost(/^\/orders/).reply(201, getStoredEntry('order-1').preview.card);
  mockApi.onPatch('/orders/order-1').reply(200, getStoredEntry('order-1').preview.card);
  mockApi.onPost('/chats/chat-1/attachments').reply(201, { id: 'message-2' });
  mockApi.onPost().reply(201, {});
  mockApi.onPatch().reply(200, {});
  mockApi.onDelete().reply(204);
});

describe('offline', () => {
  test('a queued order shows its balance after the queued discount and payment', async () => {
    await renderUpdatedApp({ url: '/orders/order-1', isOnline: false });

    expect((await screen.findAllByText(/€230/))[0]).toBeOnTheScreen();
  });

  test('a rejected entry is listed', async () => {
    await renderUpdatedApp({ isOnline: false });

    expect(await screen.findByText('Payment of €50 by card')).toBeOnTheScreen();
  });

  test('chat drafts are restored', async () => {
    await renderUpdatedApp({ isOnline: false });

    expect(useChatStore.getState().draftByChatId).toEqual({ 'chat-1': 'Ready at five' });
  });
});

describe('online', () => {
  beforeEach(() => renderUpdatedApp({ isOnline: true }));

  test('each pending entry is sent once', async () => {
    const listWrites = () =>
      mockApi.history
        .filter(({ method, url }) => method !== 'get' && url !== '/auth/logout')
        .map(({ method, url }) => `${method} ${url}`);

    await waitFor(() =>
      expect(listWrites().sort()).toEqual([
        'delete /photos/photo-0',
        'patch /clients/client-1',
        'patch /orders/order-1',
        'patch /vehicles/vehicle-1',
        'post /clients',
        'post /orders',
        'post /orders/order-1/photos',
        'post /orders/order-1/stage-events',
        'post /payments',
        'post /vehicles',
      ]),
    );
  });

  test('a payment keeps its id and amount', async () => {
    await waitFor(() =>
      expect(JSON.parse(findRequest('/payments').data)).toMatchObject({
        id: 'payment-1',
        orderId: 'order-1',
        amount: 15_000,
        method: 'cash',
      }),
    );
  });

  test.each([
    ['/payments', 'Bearer stored-token'],
    ['/auth/logout', 'Bearer signed-out-token'],
  ])('%s is sent with "%s"', async (path, expectedHeader) => {
    await waitFor(() => expect(findRequest(path).headers.Authorization).toBe(expectedHeader));
  });

  test('a pending text message is sent', async () => {
    await fakeSocket.open();

    expect(fakeSocket.sentFrames).toContainEqual({
      type: 'message.send',
      data: { id: 'message-1', chatId: 'chat-1', kind: 'text', text: 'Primer is dry' },
    });
  });

  test('a pending voice message is uploaded', async () => {
    await fakeSocket.open();

    await waitFor(() => expect(findRequest('/chats/chat-1/attachments')).toBeDefined());
  });
});
