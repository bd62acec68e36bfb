import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import * as messageListModule from '../../src/components/chats/MessageList';
import * as orderFormModule from '../../src/components/orderForm/OrderForm';
import * as pagedListModule from '../../src/components/ui/PagedList';
import { queryClient } from '../../src/services/queryClient';
import { fakeSocket } from '../support/fakeSocket';
import { createHome } from '../support/home';
import { advanceTimers } from '../support/interactions';
import { mockApi, renderApp } from '../support/renderApp';

const PAGE_SIZE = 50;
const CLIENT = {
  id: 'client-1',
  name: 'Daniel Kim',
  phone: '+442079460123',
  loyaltyPoints: 0,
  orderCount: 0,
  balance: 0,
  vehicles: [],
};
const CHAT = {
  id: 'chat-1',
  kind: 'team',
  title: 'Workshop',
  members: [],
  memberIds: [],
  unreadCount: 0,
};

function createOrder(number) {
  return {
    id: `order-${number}`,
    number,
    stage: 'received',
    branchId: 'branch-1',
    clientName: 'Eva Rossi',
    wheelCount: 4,
    diameter: 18,
    total: 10_000,
    paid: 0,
    createdAt: '2027-01-05T10:00:00Z',
    coverPhoto: {
      id: `photo-${number}`,
      url: 'https://api.example.com/full',
      thumbnailUrl: 'https://api.example.com/thumbnail',
    },
  };
}

function createOrderPage(pageIndex) {
  const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
    createOrder(5000 - pageIndex * PAGE_SIZE - index),
  );
  return { items, nextCursor: String(pageIndex + 1) };
}

function createMessagePage(messageCount) {
  const items = Array.from({ length: messageCount }, (_, index) => ({
    id: `message-${index}`,
    chatId: CHAT.id,
    sequence: messageCount - index,
    senderId: 'user-technician',
    senderName: 'Tom Becker',
    kind: 'text',
    text: 'Primer is dry',
    at: '2027-01-05T10:00:00Z',
  }));
  return { items, nextCursor: null };
}

function countRequests(path) {
  return mockApi.history.get.filter(({ url }) => url === path).length;
}

async function renderConnectedApp(url) {
  await renderApp({ url });
  await fakeSocket.open();
  await advanceTimers(1000);
}

async function renderOrderPages(pageCount) {
  await renderConnectedApp('/orders');
  const pages = Array.from({ length: pageCount }, (_, index) => createOrderPage(index));
  const pageParams = [null, ...pages.slice(0, -1).map(({ nextCursor }) => nextCursor)];
  queryClient.setQueriesData({ queryKey: ['orders', 'list'] }, { pages, pageParams });
  await advanceTimers(100);
  mockApi.resetHistory();
}

async function scrollOrderList(offset) {
  fireEvent.scroll(screen.getAllByTestId('order-row')[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 300_000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTimers(1000);
}

async function emitOrderChange() {
  await fakeSocket.emitFrame('resource.changed', { resource: 'orders' });
  await advanceTimers(1000);
}

beforeEach(() => {
  mockApi.onGet('/home').reply(200, createHome());
  mockApi
    .onGet('/orders')
    .reply(({ params }) => [200, createOrderPage(Number(params.cursor ?? 0))]);
  mockApi.onGet('/clients').reply(200, { items: [CLIENT], nextCursor: null });
  mockApi.onGet('/clients/client-1').reply(200, CLIENT);
  mockApi.onGet('/chats').reply(200, { items: [CHAT], nextCursor: null });
  mockApi.onGet('/chats/chat-1').reply(200, CHAT);
  mockApi.onGet('/chats/chat-1/messages').reply(200, createMessagePage(1));
});

describe('requests', () => {
  test('Home loads once at launch', async () => {
    await renderConnectedApp('/');

    expect(countRequests('/home')).toBe(1);
  });

  test('Home loads without a slow socket, and again when it opens', async () => {
    await renderApp();
    await advanceTimers(750);
    expect(countRequests('/home')).toBe(1);

    await fakeSocket.open();
    await advanceTimers(1000);

    expect(countRequests('/home')).toBe(2);
  });

  test.each([
    ['/orders', '#5000 Eva Rossi'],
    ['/clients', 'Daniel Kim'],
    ['/clients/client-1', 'Daniel Kim'],
    ['/chats', 'Workshop'],
    ['/chats/chat-1', 'Primer is dry'],
  ])('a second visit to %s renders before any response', async (url, expectedText) => {
    await renderConnectedApp(url);
    await act(async () => router.replace('/notifications'));
    await advanceTimers(16_000);
    mockApi.reset();
    mockApi.onAny().reply(() => new Promise(() => {}));

    await act(async () => router.replace(url));

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test('the order list loads only thumbnails', async () => {
    await renderConnectedApp('/orders');

    const fileNames = screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => props.source.uri.split('/').at(-1));

    expect([...new Set(fileNames)]).toEqual(['thumbnail']);
  });
});

describe('a keystroke', () => {
  /** The first keystroke is not counted, because it makes a form dirty. */
  async function countRendersWhileTyping(label, componentSpy) {
    // A sheet has the same label as its input.
    const input = screen.getAllByLabelText(label).at(-1);
    await act(async () => fireEvent.changeText(input, 'D'));
    expect(componentSpy).toHaveBeenCalled();
    componentSpy.mockClear();

    for (const text of ['Da', 'Dan', 'Dani']) {
      await act(async () => fireEvent.changeText(input, text));
    }
    return componentSpy.mock.calls.length;
  }

  test.each([
    ['/orders', 'Client, phone, plate or number'],
    ['/clients', 'Name, phone or plate'],
    ['/orders/new', 'Client name, phone or plate'],
    ['/storage', 'Client, plate or location'],
  ])('in the search of %s does not render the list', async (url, label) => {
    const listSpy = jest.spyOn(pagedListModule, 'PagedList');
    await renderConnectedApp(url);

    expect(await countRendersWhileTyping(label, listSpy)).toBe(0);
  });

  test('in a chat does not render the messages', async () => {
    const listSpy = jest.spyOn(messageListModule, 'MessageList');
    await renderConnectedApp('/chats/chat-1');

    expect(await countRendersWhileTyping('Message', listSpy)).toBe(0);
  });

  test('in the staff note does not render the order form', async () => {
    const formSpy = jest.spyOn(orderFormModule, 'OrderForm');
    await renderConnectedApp('/orders/new?clientId=client-1');
    fireEvent.press(screen.getByRole('button', { name: /Staff note/ }));
    await advanceTimers(1000);

    expect(await countRendersWhileTyping('Staff note', formSpy)).toBe(0);
  });
});

describe('long lists', () => {
  test('the middle of 5,000 orders mounts under 40 rows', async () => {
    await renderOrderPages(100);

    await scrollOrderList(150_000);

    expect(screen.getByText('#2500 Eva Rossi')).toBeOnTheScreen();
    expect(screen.getAllByTestId('order-row').length).toBeLessThan(40);
  });

  test('5,000 messages mount under 40 rows', async () => {
    mockApi.onGet('/chats/chat-1/messages').reply(200, createMessagePage(5000));

    await renderConnectedApp('/chats/chat-1');

    expect(screen.getAllByTestId('message').length).toBeLessThan(40);
  });

  test.each([
    [10, 10],
    [100, 0],
  ])('with %i pages loaded, a change sends %i requests', async (pageCount, expectedCount) => {
    await renderOrderPages(pageCount);

    await emitOrderChange();

    expect(countRequests('/orders')).toBe(expectedCount);
  });

  test('100 pages offer "Show latest" only after a change', async () => {
    await renderOrderPages(100);
    await scrollOrderList(150_000);
    expect(screen.queryByText('Show latest')).toBeNull();

    await emitOrderChange();

    expect(screen.getByText('Show latest')).toBeOnTheScreen();
  });

  test('"Show latest" refetches the first of 100 pages', async () => {
    await renderOrderPages(100);
    await scrollOrderList(150_000);
    await emitOrderChange();
    // Jest emits no scroll event for scrollToOffset, so a cursor would load further pages.
    mockApi.onGet('/orders').reply(200, { items: [createOrder(5001)], nextCursor: null });

    fireEvent.press(screen.getByText('Show latest'));
    await advanceTimers(1000);

    expect(countRequests('/orders')).toBe(1);
    expect(screen.getByText('#5001 Eva Rossi')).toBeOnTheScreen();
    expect(screen.queryByText('Show latest')).toBeNull();
  });

  test('scrolling back to the start of 100 pages refetches one', async () => {
    await renderOrderPages(100);
    await scrollOrderList(150_000);

    await scrollOrderList(0);

    expect(countRequests('/orders')).toBe(1);
  });
});
