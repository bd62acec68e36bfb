import { ImageManipulator } from 'expo-image-manipulator';

import { storeImage } from '../../src/services/media/images';
import { configureMediaStorage } from '../../src/services/media/mediaStorage';
import { createFakeAdapters } from '../support/fakeAdapters';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('an image is released before the next one is decoded', async () => {
  configureMediaStorage(createFakeAdapters());
  const events = [];
  ImageManipulator.manipulate.mockImplementation((uri) => {
    events.push(`decode ${uri}`);
    const image = { width: 800, height: 600, saveAsync: async () => ({ uri }), release() {} };
    return {
      resize() {},
      renderAsync: async () => image,
      release: () => events.push(`release ${uri}`),
    };
  });

  await Promise.all([storeImage('a'), storeImage('b')]);

  expect(events).toEqual(['decode a', 'release a', 'decode b', 'release b']);
});
