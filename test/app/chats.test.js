import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { getRecipientReadSequence } from '../../src/components/chats/messageRows';
import { sendMessage } from '../../src/services/chats/chatSession';
import { uploadStoredFile } from '../../src/services/media/uploads';
import { endSession, startSession } from '../../src/services/session';
import { useChatStore } from '../../src/stores/chatStore';
import { usePushStore } from '../../src/stores/pushStore';
import { connectSocket, createMessage, createPage, renderThread } from '../support/chats';
import { fakeSocket } from '../support/fakeSocket';
import { advanceTimers, listSentFrames, pressButton } from '../support/interactions';
import { createProfile } from '../support/profiles';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../src/services/media/uploads', () => ({
  uploadStoredFile: jest.fn(),
}));

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

async function sendVoice() {
  await act(async () =>
    sendMessage('chat-1', {
      kind: 'voice',
      file: { fileName: 'a.m4a', durationMs: 2000, waveform: [50] },
    }),
  );
}

function acknowledgeLastFrame(sequence) {
  const fields = { ...listSentFrames('message.send').at(-1), senderId: 'user-owner' };
  return fakeSocket.emitFrame('message.new', createMessage(sequence, fields));
}

function rejectLastFrame(code) {
  const { id } = listSentFrames('message.send').at(-1);
  return fakeSocket.emitFrame('error', { code, id, frameType: 'message.send' });
}

beforeEach(() => {
  // An upload stays pending until it is aborted.
  uploadStoredFile.mockReset().mockImplementation(
    (_path, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('upload aborted')));
      }),
  );
});

afterEach(() => act(async () => focusManager.setFocused(undefined)));

describe('sending', () => {
  test('a message goes from Sending to Sent to Read', async () => {
    await renderThread();

    await sendText('Hello');
    expect(screen.getByTestId('message')).toHaveTextContent(/^Hello.*Sending$/);
    await acknowledgeLastFrame(1);
    expect(screen.getByTestId('message')).toHaveTextContent(/^Hello.*Sent$/);
    await fakeSocket.emitFrame('read', {
      chatId: 'chat-1',
      userId: 'user-technician',
      sequence: 1,
    });
    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  test('unacknowledged messages resend in order with the same id', async () => {
    await renderThread();
    await sendText('First');
    await fakeSocket.close();
    await sendText('Second');

    await advanceTimers(1000);
    await connectSocket();
    await acknowledgeLastFrame(1);

    const frames = listSentFrames('message.send');
    expect(frames.map(({ text }) => text)).toEqual(['First', 'First', 'Second']);
    expect(frames[1].id).toBe(frames[0].id);
  });

  test('an upload does not delay text', async () => {
    await renderThread();
    await sendVoice();

    await sendText('Hello');

    expect(listSentFrames('message.send')).toMatchObject([{ text: 'Hello' }]);
  });

  test('Cancel sending removes an uploading message', async () => {
    await renderThread();
    await sendVoice();

    await pressButton('Cancel sending');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('cancelling an upload aborts it and starts the next one', async () => {
    await renderThread();
    await sendVoice();
    await sendVoice();

    fireEvent.press(screen.getAllByRole('button', { name: 'Cancel sending' })[0]);
    await advanceTimers(0);

    const abortStates = uploadStoredFile.mock.calls.map(([, { signal }]) => signal.aborted);
    expect(abortStates).toEqual([true, false]);
  });

  test('Retry sends a refused message again', async () => {
    await renderThread();
    await sendText('Hello');
    await rejectLastFrame('forbidden');

    await pressButton('Retry');

    expect(listSentFrames('message.send')).toMatchObject([{ text: 'Hello' }, { text: 'Hello' }]);
  });

  test('Delete removes a refused message', async () => {
    await renderThread();
    await sendText('Hello');
    await rejectLastFrame('forbidden');

    await pressButton('Delete');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('text over 4,000 characters is refused with the excess count', async () => {
    await renderThread();

    await sendText('😀'.repeat(4002));

    expect(screen.getByText(/Remove 2 characters/)).toBeOnTheScreen();
    expect(listSentFrames('message.send')).toEqual([]);
  });

  test.each([
    ['owner', [{ text: 'Unsent' }], { 'chat-1': 'Draft' }],
    ['technician', [], {}],
  ])(
    'after the owner signs out, the %s gets only their own outbox and drafts',
    async (role, expectedFrames, expectedDrafts) => {
      await renderThread();
      await sendText('Unsent');
      fireEvent.changeText(screen.getByLabelText('Message'), 'Draft');
      await act(endSession);
      fakeSocket.sentFrames = [];

      await act(() => startSession({ token: 'next-token', ...createProfile({ role }) }));
      await connectSocket();

      expect(listSentFrames('message.send')).toMatchObject(expectedFrames);
      expect(useChatStore.getState().draftByChatId).toEqual(expectedDrafts);
    },
  );
});

describe('receiving', () => {
  test('a frame that arrives during a fetch is kept', async () => {
    let resolvePage;
    const pagePromise = new Promise((resolve) => {
      resolvePage = resolve;
    });
    await renderThread({ fetchPage: () => pagePromise });

    await fakeSocket.emitFrame('message.new', createMessage(2));
    await act(async () => resolvePage(createPage([1])));

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
    expect(screen.getByText('Text 2')).toBeOnTheScreen();
  });

  test('paging fills a gap of more than one page after a reconnect', async () => {
    const pages = { newest: createPage([1]), older: createPage([3, 2, 1]) };
    await renderThread({ fetchPage: ({ cursor = 'newest' }) => pages[cursor] });
    await fakeSocket.close();
    pages.newest = createPage([5, 4], 'older');

    await advanceTimers(1000);
    await connectSocket();

    await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(5));
  });

  test('a message is reported as read only in the foreground', async () => {
    await renderThread();
    await act(async () => focusManager.setFocused(false));

    await fakeSocket.emitFrame('message.new', createMessage(1));
    await screen.findByText('Text 1');
    expect(listSentFrames('read')).toEqual([]);

    await act(async () => focusManager.setFocused(true));
    expect(listSentFrames('read')).toEqual([{ chatId: 'chat-1', sequence: 1 }]);
  });

  test('the typing notice expires', async () => {
    await renderThread();

    await fakeSocket.emitFrame('typing', {
      chatId: 'chat-1',
      userId: 'user-technician',
      userName: 'Tom Becker',
    });
    expect(screen.getByText('Staff only · Tom is typing…')).toBeOnTheScreen();

    await advanceTimers(5000);
    expect(screen.getByText('Staff only')).toBeOnTheScreen();
  });

  test('a message for another chat shows a toast that opens it', async () => {
    const { getPathname } = await renderThread();

    await fakeSocket.emitFrame('message.new', createMessage(1, { chatId: 'chat-2' }));
    await pressButton(/Open/);

    expect(getPathname()).toBe('/chats/chat-2');
  });

  test('a tapped push opens its chat', async () => {
    const { getPathname } = await renderApp({ url: '/my', role: 'client' });

    await act(async () =>
      usePushStore.setState({ tappedPush: { recordType: 'chat', recordId: 'chat-1' } }),
    );

    expect(getPathname()).toBe('/chats/chat-1');
  });
});

test('a long press copies a message', async () => {
  await renderThread({ fetchPage: () => createPage([1]) });

  await act(async () => fireEvent(screen.getByText('Text 1'), 'longPress'));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Text 1');
});

test('a colleague’s reading does not mark a message to a client as read', () => {
  const members = [
    { id: 'user-manager', role: 'manager', lastReadSequence: 5 },
    { id: 'user-client', role: 'client', lastReadSequence: 2 },
  ];

  expect(getRecipientReadSequence({ members }, 'user-owner')).toBe(2);
});

test('the line of an outgoing call has no delivery state', async () => {
  await renderThread();

  const call = { id: 'call-1', outcome: 'missed' };
  await fakeSocket.emitFrame(
    'message.new',
    createMessage(1, { senderId: 'user-owner', kind: 'call', call }),
  );

  expect(await screen.findByTestId('message')).not.toHaveTextContent(/Sent/);
});
