import { screen } from '@testing-library/react-native';

import { fakeSocket } from './fakeSocket';
import { advanceTimers } from './interactions';
import { mockApi, renderApp } from './renderApp';

const MESSAGES_URL = '/chats/chat-1/messages';
export const CHAT = {
  id: 'chat-1',
  kind: 'order',
  title: 'Order #1042',
  members: [
    { id: 'user-owner', name: 'Olivia Hart', role: 'owner', lastReadSequence: 0 },
    { id: 'user-technician', name: 'Tom Becker', role: 'technician', lastReadSequence: 0 },
  ],
};

export function createMessage(sequence, fields) {
  return {
    id: `message-${sequence}`,
    chatId: 'chat-1',
    sequence,
    senderId: 'user-technician',
    senderName: 'Tom Becker',
    kind: 'text',
    text: `Text ${sequence}`,
    at: '2027-01-05T10:00:00Z',
    ...fields,
  };
}

export function createPage(sequences, nextCursor = null) {
  return { items: sequences.map((sequence) => createMessage(sequence)), nextCursor };
}

export async function renderThread({
  chat = CHAT,
  fetchPage = () => createPage([]),
  ...options
} = {}) {
  mockApi.onGet('/chats/chat-1').reply(200, chat);
  mockApi.onGet(MESSAGES_URL).reply(async ({ params }) => [200, await fetchPage(params)]);
  const view = await renderApp({ url: '/chats/chat-1', ...options });
  await screen.findByLabelText('Message');
  await connectSocket();
  return view;
}

/** Includes the refetch that follows each connection. */
export async function connectSocket() {
  await fakeSocket.open();
  await advanceTimers(200);
}
