const { randomUUID } = require('node:crypto');
const { createApiClient } = require('./apiClient');

function generateIdentifier() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a code. A new identifier gives an account that has no company yet. */
async function createSession(identifier = generateIdentifier()) {
  const session = await createApiClient().post('/dev/sessions', { identifier });
  return { identifier, session, user: session.user, api: createApiClient(session.token) };
}

/** Returns the last code that the API sent to `identifier`. */
async function fetchSignInCode(identifier) {
  const query = new URLSearchParams({ identifier });
  const { code } = await createApiClient().get(`/dev/sign-in-codes?${query}`);
  return code;
}

module.exports = { createSession, fetchSignInCode, generateIdentifier };
