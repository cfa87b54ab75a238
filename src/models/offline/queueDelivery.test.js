import fc from 'fast-check';

import {
  createStorage,
  startAppStore,
} from '../../../dev/testing/startAppStore';
import {
  sellMince,
  signInAs,
  startFakeServer,
} from '../../../dev/testing/startFakeServer';

const ENTRY_ROUTES = /POST \/(sales|sync|time-entries)/;
const STEP_WEIGHTS = {
  sell: 6,
  toggleClock: 3,
  dropRequest: 2,
  loseResponse: 2,
  rejectToken: 2,
  sync: 2,
  restart: 2,
  changeMember: 1,
};

/** One phone that two members share. It remembers what each of them recorded. */
class PhoneSimulation {
  storage = createStorage();
  role = 'employee';
  expectedEntries = { employee: [], owner: [] };
  saleCount = 0;

  constructor({ server, serverUrl }) {
    Object.assign(this, { server, serverUrl });
  }

  async restart() {
    this.appStore?.stop();
    ({ appStore: this.appStore, restartApp: this.restartApp } =
      await startAppStore(this));
    if (!this.appStore.auth.isSignedIn) {
      await signInAs(this.appStore, this.role);
    }
    await this.appStore.catalog.load();
  }

  async sell() {
    // A distinct quantity identifies each sale, whatever client id it travels under.
    const quantity = `${++this.saleCount}.000`;
    await sellMince(this.appStore, quantity);
    this.expectedEntries[this.role].push(quantity);
  }

  async toggleClock() {
    const type = this.appStore.clock.openEntry ? 'clockOut' : 'clockIn';
    await this.appStore.clock[type]();
    this.expectedEntries[this.role].push(type);
  }

  dropRequest() {
    this.server.injectFault(ENTRY_ROUTES, 'dropRequest');
  }

  loseResponse() {
    this.server.injectFault(ENTRY_ROUTES, 'loseResponse');
  }

  rejectToken() {
    this.server.injectFault(ENTRY_ROUTES, 401);
  }

  sync() {
    return this.appStore.sync.flush().catch(() => {});
  }

  async changeMember() {
    await this.appStore.auth.signOut();
    this.role = this.role === 'owner' ? 'employee' : 'owner';
    await this.restart();
  }

  async runStep(step) {
    // Two 401s in a row end the session, and the member signs in again.
    if (this.restartApp.mock.calls.length > 0) {
      await this.restart();
    }
    await this[step]();
  }

  listReceivedEntries(role) {
    const { records } = this.server;
    const member = records
      .listRecords('/members')
      .find(candidate => candidate.role === role);
    return records
      .listRecords('/entries')
      .filter(entry => entry.memberId === member.id)
      .map(({ type, body }) =>
        type === 'sale' ? body.lines[0].quantity : type,
      );
  }
}

test('every entry reaches the server exactly once, in order, as its author', async () => {
  const step = fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  );

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }),
    async steps => {
      const phone = new PhoneSimulation(await startFakeServer());
      await phone.restart();

      for (const name of steps) {
        await phone.runStep(name);
      }
      phone.server.clearFaults();
      for (const name of ['sync', 'restart', 'sync', 'changeMember', 'sync']) {
        await phone.runStep(name);
      }
      phone.appStore.stop();

      expect({
        employee: phone.listReceivedEntries('employee'),
        owner: phone.listReceivedEntries('owner'),
      }).toEqual(phone.expectedEntries);
    },
  );

  await fc.assert(property, {
    seed: 20270109,
    numRuns: 40,
    endOnFailure: true,
  });
}, 300000);
