import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativeAdapters } from './src/adapters';
import { productionConfig } from './src/config/environment';
import { startCrashReports } from './src/services/crashReports';

startCrashReports(productionConfig.sentryDsn);

function Root() {
  return <App adapters={nativeAdapters} config={productionConfig} />;
}

registerRootComponent(Root);
