import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CHAT, renderThread } from '../support/chats';
import { fakeSocket } from '../support/fakeSocket';
import { pressButton } from '../support/interactions';
import { mockApi, renderApp } from '../support/renderApp';

const MANAGER = { id: 'user-manager', name: 'Maya Chen', role: 'manager', lastReadSequence: 0 };
const DIRECT_CHAT = {
  ...CHAT,
  kind: 'team',
  title: 'Tom Becker',
  memberIds: ['user-owner', 'user-technician'],
};

const NAMED_CHAT = { ...DIRECT_CHAT, name: 'Booth', title: 'Booth' };

async function openMembers(chat) {
  const view = await renderThread({ chat });
  await pressButton(new RegExp(chat.title));
  return view;
}

test('a removed member no longer sees the cached thread', async () => {
  await renderThread();
  mockApi.onGet('/chats/chat-1').reply(404, { code: 'not_found' });

  await fakeSocket.emitFrame('resource.changed', { resource: 'chats' });

  expect(await screen.findByText('You’re not in this chat')).toBeOnTheScreen();
});

test('New team chat opens a thread with the chosen colleagues', async () => {
  mockApi.onGet('/chat-contacts').reply(200, { items: [CHAT.members[1]], nextCursor: null });
  mockApi.onPost('/chats').reply(200, CHAT);
  const { getPathname } = await renderApp({ url: '/chats' });

  await pressButton('New team chat');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Tom Becker/ }));
  await pressButton('Start chat');

  await waitFor(() => expect(getPathname()).toBe('/chats/chat-1'));
  expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({
    kind: 'team',
    name: null,
    memberIds: ['user-technician'],
  });
});

test('the header of a two-person chat shows the colleague’s role', async () => {
  await renderThread({ chat: DIRECT_CHAT });

  expect(screen.getByText('Technician')).toBeOnTheScreen();
});

test('a branch chat lists its members without actions', async () => {
  await openMembers({ ...CHAT, kind: 'team', title: 'Downtown', branchId: 'branch-1' });

  expect(await screen.findByText('Olivia Hart (you)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

test('a direct chat cannot take more members', async () => {
  await openMembers(DIRECT_CHAT);

  expect(await screen.findByText('Only its members can read this chat.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add colleagues' })).toBeNull();
});

test('Rename changes the title', async () => {
  mockApi
    .onPatch('/chats/chat-1', { name: 'Paint shop' })
    .reply(200, { ...NAMED_CHAT, name: 'Paint shop', title: 'Paint shop' });
  await openMembers(NAMED_CHAT);

  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Chat name'), ' Paint shop ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Paint shop/ })).toBeOnTheScreen();
});

test('Add offers only colleagues who are not members', async () => {
  mockApi.onGet('/chat-contacts').reply(200, { items: [MANAGER, CHAT.members[1]] });
  await openMembers(NAMED_CHAT);

  await pressButton('Add colleagues');

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Maya Chen/);
});

test('an added colleague becomes a member', async () => {
  mockApi.onGet('/chat-contacts').reply(200, { items: [MANAGER] });
  mockApi
    .onPost('/chats/chat-1/members', { memberIds: ['user-manager'] })
    .reply(200, { ...NAMED_CHAT, members: [...CHAT.members, MANAGER] });
  await openMembers(NAMED_CHAT);

  await pressButton('Add colleagues');
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Add to chat');

  expect(await screen.findByText('3 members', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Leave closes the thread after a confirmation', async () => {
  mockApi.onPost('/chats/chat-1/leave').reply(204);
  const { getPathname } = await openMembers(NAMED_CHAT);

  await pressButton('Leave');
  await pressButton('Leave chat');

  await waitFor(() => expect(getPathname()).toBe('/'));
});
