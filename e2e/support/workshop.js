const { createSession } = require('./accounts');
const { PHONE_CONTEXT_OPTIONS } = require('./browser');

const STAGES = ['received', 'inRepair', 'painting', 'qualityCheck', 'ready', 'issued'];
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/**
 * A company with one branch. Each `add…` method creates a record through the API as the owner;
 * `fields` overrides the request's defaults, and amounts are in minor units.
 */
class Workshop {
  static async create() {
    const account = await createSession();
    await account.api.post('/companies', {
      name: 'Northside Wheels',
      currency: 'EUR',
      ownerName: 'Olivia Grant',
      branch: {
        name: 'Main Street',
        timeZone: PHONE_CONTEXT_OPTIONS.timezoneId,
        workstations: 2,
        openHours: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ['09:00', '18:00']])),
      },
    });
    const owner = await createSession(account.identifier);
    const { items: branches } = await owner.api.get('/branches');
    return new Workshop(owner, branches[0]);
  }

  constructor(owner, branch) {
    this.owner = owner;
    this.branch = branch;
    this.clientCount = 0;
  }

  addInvite(role) {
    return this.owner.api.post('/invites', { role, branchIds: [this.branch.id] });
  }

  async addMember(role, name) {
    const { code } = await this.addInvite(role);
    const account = await createSession();
    await account.api.post('/companies/join', { code, name });
    return createSession(account.identifier);
  }

  addManager(name = 'Marta Novak') {
    return this.addMember('manager', name);
  }

  addTechnician(name = 'Tom Becker') {
    return this.addMember('technician', name);
  }

  addService(fields) {
    const defaults = { name: 'Rim straightening', price: 5000, durationMin: 60 };
    return this.owner.api.post('/services', { ...defaults, ...fields });
  }

  addClient(fields) {
    this.clientCount += 1;
    const defaults = { name: 'Clara Jensen', phone: `+${447400100000 + this.clientCount}` };
    return this.owner.api.post('/clients', { ...defaults, ...fields });
  }

  /** Adds a client and a service unless `clientId` and `lines` are given, then advances to `stage`. */
  async addOrder({ stage = 'received', clientId, lines, ...fields } = {}) {
    const order = await this.owner.api.post('/orders', {
      branchId: this.branch.id,
      clientId: clientId ?? (await this.addClient()).id,
      lines: lines ?? [{ serviceId: (await this.getDefaultService()).id, qty: 4 }],
      wheelCount: 4,
      diameter: 18,
      ...fields,
    });
    return this.advanceOrder(order, stage);
  }

  /** Moves `order` forward one stage at a time and returns it as stored. */
  async advanceOrder(order, stage) {
    for (let index = STAGES.indexOf(order.stage); index < STAGES.indexOf(stage); index += 1) {
      await this.owner.api.post(`/orders/${order.id}/stage-events`, {
        from: STAGES[index],
        to: STAGES[index + 1],
        allowDebt: true,
      });
    }
    return this.owner.api.get(`/orders/${order.id}`);
  }

  /** By default pays the whole `order.balance` in cash. */
  addPayment(order, fields) {
    return this.owner.api.post('/payments', {
      branchId: order.branchId,
      clientId: order.clientId,
      orderId: order.id,
      amount: order.balance,
      method: 'cash',
      ...fields,
    });
  }

  getDefaultService() {
    this.defaultServicePromise ??= this.addService({ name: 'Curb damage repair' });
    return this.defaultServicePromise;
  }
}

module.exports = { Workshop };
