const { createSession } = require('../support/accounts');
const { createApiClient } = require('../support/apiClient');
const { Workshop } = require('../support/workshop');

async function createDemoSession(role) {
  const demoUsers = await createApiClient().get('/dev/demo-users');
  const demoUser = demoUsers.find((user) => user.role === role);
  if (!demoUser) throw new Error(`${process.env.E2E_API_URL} has no demo user with role=${role}`);
  return createSession(demoUser.identifier);
}

async function createEmptyCompanySession(role) {
  const workshop = await Workshop.create();
  if (role === 'owner') return workshop.owner;
  if (role === 'manager') return workshop.addManager();
  if (role === 'technician') return workshop.addTechnician();

  const { code } = await workshop.owner.api.get('/company');
  const account = await createSession();
  await account.api.post('/companies/join', { code, name: 'Clara Jensen' });
  return createSession(account.identifier);
}

/** Returns the session that shows `state` to `role`, or null for role=signedOut. */
async function createRoleSession(role, state) {
  if (role === 'signedOut') return null;
  if (role === 'newUser') return createSession();
  return state === 'empty' ? createEmptyCompanySession(role) : createDemoSession(role);
}

module.exports = { createRoleSession };
