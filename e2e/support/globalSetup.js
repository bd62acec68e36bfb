const { startApiServer } = require('./apiServer');
const { startAppServer } = require('./appServer');

/** Starts each server whose URL variable is unset, and returns the global teardown. */
module.exports = async function startServers() {
  // The API is first, so that an unreachable MySQL is reported before the slow web export.
  const apiServer = process.env.E2E_API_URL ? null : await startApiServer();
  const appServer = process.env.E2E_APP_URL ? null : await startAppServer();
  process.env.E2E_API_URL ||= apiServer.url;
  process.env.E2E_APP_URL ||= appServer.url;

  return () => Promise.all([apiServer?.stop(), appServer?.stop()]);
};
