import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';

import { fileStore } from '../../src/adapters/fileStore';
import { printer } from '../../src/adapters/printer';
import { share } from '../../src/adapters/share';
import { videoMetadata } from '../../src/adapters/videoMetadata';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const PRINTABLE = {
  fileName: 'ticket.pdf',
  html: '<p>Ticket</p>',
  page: { width: 595, height: 842, margin: 36 },
};

function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

function shareTextFile(text) {
  const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
  return share.shareFile({ fileName: 'orders.txt', mimeType: 'text/plain', bytes });
}

const getSharedFile = () => new File(Sharing.shareAsync.mock.lastCall[0]);

describe('fileStore', () => {
  afterEach(() => fileStore.deleteFile('photo.jpg'));

  test('a saved file outlives its source', async () => {
    const source = createCacheFile('picked.jpg', 'pixels');

    await fileStore.saveFile(source.uri, 'photo.jpg');
    source.delete();

    await expect(new File(await fileStore.getUri('photo.jpg')).text()).resolves.toBe('pixels');
  });

  test('lists the names of saved files', async () => {
    await fileStore.saveFile(createCacheFile('picked.jpg', 'pixels').uri, 'photo.jpg');

    await expect(fileStore.listFileNames()).resolves.toEqual(['photo.jpg']);
  });

  test('a missing file has no URI', async () => {
    await expect(fileStore.getUri('missing.jpg')).resolves.toBeNull();
  });

  test('deleting a missing file is not an error', async () => {
    await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('share', () => {
  test('a file replaces an earlier one of the same name', async () => {
    await shareTextFile('January');
    await shareTextFile('May');

    await expect(getSharedFile().text()).resolves.toBe('May');
  });

  test('deleteSharedFiles removes a shared file', async () => {
    await shareTextFile('January');

    await share.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe('printer', () => {
  test('a cancelled print dialog is not an error', async () => {
    Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.printDocument(PRINTABLE)).resolves.toBeUndefined();
  });

  test('a failed print job rejects', async () => {
    Print.printAsync.mockRejectedValue(new Error('Print job failed'));

    await expect(printer.printDocument(PRINTABLE)).rejects.toThrow('Print job failed');
  });

  test('a PDF is shared under the name of its document', async () => {
    Print.printToFileAsync.mockResolvedValue({ uri: createCacheFile('3f2a.pdf', '%PDF').uri });

    await printer.sharePdf(PRINTABLE);

    expect(getSharedFile().name).toBe('ticket.pdf');
  });
});

describe('video thumbnail', () => {
  function mockPlayer(statusEvent) {
    const player = {
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      replaceAsync: async () => player.addListener.mock.lastCall[1](statusEvent),
      generateThumbnailsAsync: async (_times, { maxWidth }) => [{ width: maxWidth }],
      release: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  test('is generated once the player is ready', async () => {
    mockPlayer({ status: 'readyToPlay' });

    await expect(videoMetadata.createThumbnail('clip.mp4', 416)).resolves.toEqual({ width: 416 });
  });

  test('an unreadable video releases its player', async () => {
    const player = mockPlayer({ status: 'error', error: { message: 'No decoder' } });

    await expect(videoMetadata.createThumbnail('clip.mp4', 416)).rejects.toThrow('No decoder');

    expect(player.release).toHaveBeenCalledTimes(1);
  });
});
