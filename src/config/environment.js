// Expo inlines EXPO_PUBLIC_ variables at build time.
export const productionConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};

if (!productionConfig.apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}
