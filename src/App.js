import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from './components/shell/AppProviders';

SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ adapters, config }) {
  return (
    <AppProviders adapters={adapters} config={config}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
