import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { notifications } from './adapters/notifications';
import { DemoSignIn } from './DemoSignIn';
import { PushBanner } from './PushBanner';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

function loadPlatformAdapters() {
  // require() evaluates only the selected module: some native modules throw on import in a browser.
  if (isBrowser) return require('./adapters').browserAdapters;
  return require('../src/adapters').nativeAdapters;
}

function getMetroHostname() {
  if (isBrowser) return globalThis.location.hostname;
  return new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
}

// A multiline TextInput grows with its text on a phone, whereas a textarea has two fixed rows.
if (isBrowser) {
  globalThis.document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}

const adapters = { ...loadPlatformAdapters(), notifications, SignInShortcuts: DemoSignIn };
const config = {
  // End-to-end tests set RIMSMITH_API_URL, because their server listens on a free port.
  apiUrl: globalThis.RIMSMITH_API_URL ?? `http://${getMetroHostname()}:${API_PORT}`,
};

function DevRoot() {
  return (
    <>
      <App adapters={adapters} config={config} />
      <PushBanner />
    </>
  );
}

registerRootComponent(DevRoot);
