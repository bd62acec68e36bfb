import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deleteStoredQueues } from '../../src/services/offlineQueue';
import { endSession } from '../../src/services/session';
import { pressButtons } from '../support/interactions';
import { mockApi, renderApp, setOnline } from '../support/renderApp';

jest.mock('expo-camera', () => {
  const deniedPermission = [{ granted: false }, jest.fn(), jest.fn()];
  return { useCameraPermissions: () => deniedPermission };
});

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// A URI names its image's dimensions and format, as in "4000x3000.heic".
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.split(/[x.]/).map(Number);
      const saveAsync = async ({ format }) => ({ uri: `${width}x${height}.${format}` });
      return {
        release() {},
        resize: (size) => ({ width, height } = size),
        async renderAsync() {
          if (!width) throw new Error(`uri=${uri} cannot be decoded`);
          return { width, height, saveAsync, release() {} };
        },
      };
    },
  },
}));

const AT = '2027-01-04T10:00:00+01:00';
const UPLOAD_PATH = '/orders/order-1/photos';
const PHOTO = {
  id: 'photo-1',
  kind: 'before',
  url: '/media/a',
  thumbnailUrl: '/media/b',
  takenAt: AT,
  takenBy: 'colleague-1',
};
const ORDER = {
  id: 'order-1',
  number: 7,
  stage: 'received',
  stageChangedAt: AT,
  branchId: 'branch-1',
  clientName: 'Priya Shah',
  client: { id: 'client-1', balance: 0, loyaltyPoints: 0 },
  total: 0,
  paid: 0,
  balance: 0,
  lines: [],
  payments: [],
  history: [],
  photos: [],
};

function renderOrder(orderFields, options) {
  mockApi.onGet('/orders/order-1').reply(200, { ...ORDER, ...orderFields });
  return renderApp({ url: '/orders/order-1', ...options });
}

async function renderOfflineCamera() {
  const view = await renderOrder();
  await pressButtons('Photo');
  await setOnline(false);
  return { ...view, files: view.adapters.fileStore.files };
}

function chooseImages(uris = ['800x600.png']) {
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
  return pressButtons('Choose from library', 'Done');
}

test.each([
  ['received', 'Before'],
  ['ready', 'After'],
])('the %s stage preselects %s', async (stage, name) => {
  await renderOrder({ stage });

  await pressButtons('Photo');

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('a denied camera offers the system settings', async () => {
  const { adapters } = await renderOrder();

  await pressButtons('Photo', 'Open settings');

  expect(adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
});

test('images are stored as JPEG of at most 2048 pixels, and never enlarged', async () => {
  const { files } = await renderOfflineCamera();

  await chooseImages(['4000x3000.heic', '3000x4000.jpeg', '800x600.png']);

  expect([...files.values()]).toEqual(['2048x1536.jpeg', '1536x2048.jpeg', '800x600.jpeg']);
});

test('an unreadable image does not stop the rest of the selection', async () => {
  await renderOfflineCamera();

  await chooseImages(['damaged.jpeg', '800x600.png']);

  expect(screen.getByText('This picture couldn’t be read. Try another one.')).toBeOnTheScreen();
  expect(screen.getAllByText('Waiting to upload')).toHaveLength(1);
});

test('an upload in flight shows its progress', async () => {
  mockApi.onPost(UPLOAD_PATH).reply(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await renderOfflineCamera();
  await chooseImages();

  await setOnline(true);

  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
});

test('a confirmed upload moves its file into the image cache', async () => {
  mockApi.onPost(UPLOAD_PATH).reply(201, PHOTO);
  const { adapters, files } = await renderOfflineCamera();
  await chooseImages();

  await setOnline(true);

  await waitFor(() => expect(files.size).toBe(0));
  expect(adapters.imageCache.storeImage).toHaveBeenCalledWith(
    { uri: 'https://api.example.com/media/b', cacheKey: 'photo-1.thumbnail' },
    '800x600.jpeg',
  );
});

test('a missing file is rejected without a request', async () => {
  const { files } = await renderOfflineCamera();
  await chooseImages();
  files.clear();

  await setOnline(true);
  await pressButtons('Before photo 1, Not uploaded');

  expect(screen.getByText('The file is no longer on this phone.')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

test('deleting a waiting photo deletes its file', async () => {
  const { files } = await renderOfflineCamera();
  await chooseImages();

  await pressButtons('Before photo 1, Waiting to upload', 'Delete photo', 'Delete');

  expect(files.size).toBe(0);
});

test('a file whose entry cannot be stored is deleted', async () => {
  const { files } = await renderOfflineCamera();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await chooseImages();

  expect(files.size).toBe(0);
});

test('deleting a stored queue deletes its files', async () => {
  const { files, profile } = await renderOfflineCamera();
  await chooseImages();

  await deleteStoredQueues([profile.user.id]);

  expect(files.size).toBe(0);
});

test('a technician cannot delete a colleague’s photo', async () => {
  await renderOrder({ photos: [PHOTO] }, { role: 'technician' });

  await pressButtons('Before photo 1');

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('signing out clears the image cache', async () => {
  const { adapters } = await renderOrder();

  await act(endSession);

  expect(adapters.imageCache.clearImages).toHaveBeenCalledTimes(1);
});

test('signing out deletes the shared files', async () => {
  const { adapters } = await renderOrder();

  await act(endSession);

  expect(adapters.share.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

describe('before and after', () => {
  const photos = [PHOTO, { ...PHOTO, id: 'photo-2' }, { ...PHOTO, id: 'photo-3', kind: 'after' }];
  const findSlider = () => screen.findByRole('adjustable', { name: 'Before and after' });

  test('an order without an after photo has no Compare button', async () => {
    await renderOrder({ photos: [PHOTO] });
    await screen.findByRole('button', { name: 'Before photo 1' });

    expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
  });

  test.each([
    ['owner', '/orders/order-1'],
    ['client', '/my/orders/order-1'],
  ])('the %s can select another photo to compare', async (role, url) => {
    await renderOrder({ photos, createdAt: AT }, { role, url });
    await pressButtons('Compare');

    fireEvent.press(await screen.findByRole('radio', { name: 'Before photo 2' }));

    expect(screen.getByRole('radio', { name: 'Before photo 2' })).toBeChecked();
  });

  test.each([
    ['increment', 60],
    ['decrement', 40],
  ])('the %s accessibility action moves the divider to %i', async (actionName, now) => {
    await renderOrder({ photos }, { url: '/orders/order-1/compare' });

    fireEvent(await findSlider(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(await findSlider()).toHaveAccessibilityValue({ now });
  });
});
