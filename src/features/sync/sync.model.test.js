import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import * as fc from 'fast-check';

import { PROFILE_KINDS } from '@/constants/profiles';
import { createStores } from '@/features/createStores';
import { selectCodeSyncStatus, selectIsPending } from '@/features/sync/sync.selectors';

import { SAMPLE_CONTACTS } from '../../../dev/sampleContacts';
import { getDefaultSwitches } from '../../../dev/switches';
import { buildProfile, buildSnapshot } from '../../../tests/support/builders';
import { createTestDevice } from '../../../tests/support/createTestDevice';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };

function defineEvent(type, fields) {
  return fc.record({ type: fc.constant(type), ...fields });
}

function defineSwitchEvent(name, ...values) {
  return defineEvent('setSwitch', { name: fc.constant(name), value: fc.constantFrom(...values) });
}

const saveEvent = defineEvent('saveProfile', {
  kind: fc.constantFrom(...PROFILE_KINDS),
  fieldTypes: fc.constantFrom([], ['name'], ['name', 'company']),
  isKilledBeforeSend: fc.constantFrom(false, false, false, true),
});

const eventSequences = fc.array(
  fc.oneof(
    { arbitrary: saveEvent, weight: 6 },
    { arbitrary: defineEvent('deliverAck', { ageIndex: fc.nat(2) }), weight: 5 },
    { arbitrary: defineSwitchEvent('watchConnection', 'reachable', 'unreachable'), weight: 2 },
    defineSwitchEvent('watchSend', 'succeeds', 'fails'),
    defineSwitchEvent('watchPairing', 'paired', 'unpaired'),
    defineEvent('moveClock', { offsetMs: fc.constantFrom(-3_600_007, 60_013) }),
    ...['restartPhone', 'syncNow', 'erasePhone', 'eraseWatch', 'reinstallWatchApp'].map((type) =>
      defineEvent(type),
    ),
  ),
  { maxLength: 40, size: 'max' },
);

function getPayloads(codes) {
  return Object.fromEntries(codes.map((code) => [code.profileKind, code.payload]));
}

/** The real stores on a fake link whose acks arrive only when an event delivers them. */
async function createSimulation() {
  const device = createTestDevice({ selections: {} });
  const { watch } = device;
  const receiveAck = watch.sendAck;
  const sentAcks = [];
  watch.sendAck = (sentAt) => sentAcks.unshift(sentAt);
  let nowMs = Date.parse('2027-01-08T09:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  let erasedSentAt = null;
  let stores;
  let stopSync = () => {};

  async function restartPhone() {
    stopSync();
    stores = createStores(device.services);
    stopSync = stores.syncStore.getState().startSync();
    await stores.contactStore.getState().loadRecord();
  }

  async function saveProfile({ kind, fieldTypes, isKilledBeforeSend }) {
    const snapshot = buildSnapshot(SAMPLE_CONTACTS.typical);
    const contactState = stores.contactStore.getState();
    if (isKilledBeforeSend) stopSync();
    if (!contactState.snapshot) await contactState.replaceContact(snapshot);
    await contactState.saveProfile(buildProfile(snapshot, fieldTypes, kind), snapshot.id);
    if (isKilledBeforeSend) await restartPhone();
  }

  function eraseWatch() {
    erasedSentAt = sentAcks[0] ?? null;
    watch.eraseCodes();
  }

  function reinstallWatchApp() {
    sentAcks.length = 0;
    erasedSentAt = null;
    watch.reinstallApp();
  }

  const eventHandlers = {
    saveProfile,
    restartPhone,
    eraseWatch,
    reinstallWatchApp,
    setSwitch: ({ name, value }) => device.setSwitches({ [name]: value }),
    resetSwitches: () => device.setSwitches(getDefaultSwitches()),
    deliverAck: ({ ageIndex }) => sentAcks[ageIndex] && receiveAck(sentAcks[ageIndex]),
    moveClock: ({ offsetMs }) => (nowMs += offsetMs),
    syncNow: () => stores.syncStore.getState().syncNow(),
    enterForeground: () => stores.syncStore.getState().syncChanges(),
    erasePhone: () => stores.contactStore.getState().eraseRecord(),
  };

  async function applyEvent(event) {
    await eventHandlers[event.type](event);
    await flushMicrotasks();
  }

  await applyEvent({ type: 'restartPhone' });
  return {
    applyEvent,
    getSyncState: () => stores.syncStore.getState(),
    getWatchPayloads: () => getPayloads(watch.getCodes()),
    /** The phone's valid codes, or none if the wearer erased the last message received. */
    getExpectedPayloads() {
      const codes = Object.values(stores.contactStore.getState().codes);
      return erasedSentAt === sentAcks[0] ? {} : getPayloads(codes.filter((code) => code.valid));
    },
  };
}

async function assertForAnyEvents({ afterEachEvent, afterLastEvent }) {
  const property = fc.asyncProperty(eventSequences, async (events) => {
    const simulation = await createSimulation();
    for (const event of events) {
      await simulation.applyEvent(event);
      afterEachEvent?.(simulation);
    }
    await afterLastEvent?.(simulation);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}

async function connectWatch({ applyEvent }) {
  await applyEvent({ type: 'resetSwitches' });
  await applyEvent({ type: 'enterForeground' });
}

test('pending is never false while a change is undelivered', async () => {
  await assertForAnyEvents({
    afterEachEvent({ getSyncState, getWatchPayloads, getExpectedPayloads }) {
      if (!selectIsPending(getSyncState())) {
        expect(getWatchPayloads()).toEqual(getExpectedPayloads());
      }
    },
  });
});

test('a code is never marked as synced while the watch holds another one', async () => {
  await assertForAnyEvents({
    afterEachEvent({ getSyncState, getWatchPayloads, getExpectedPayloads }) {
      const isSynced = (kind) => selectCodeSyncStatus(getSyncState(), kind) === 'synced';
      for (const kind of PROFILE_KINDS.filter(isSynced)) {
        expect(getWatchPayloads()[kind]).toBe(getExpectedPayloads()[kind]);
      }
    },
  });
});

test('once connected, the watch holds exactly the valid codes unless it was erased since', async () => {
  await assertForAnyEvents({
    async afterLastEvent(simulation) {
      await connectWatch(simulation);
      await simulation.applyEvent({ type: 'deliverAck', ageIndex: 0 });

      expect(simulation.getWatchPayloads()).toEqual(simulation.getExpectedPayloads());
      expect(selectIsPending(simulation.getSyncState())).toBe(false);
    },
  });
});

test('a retry never undoes an erase on the watch', async () => {
  await assertForAnyEvents({
    async afterLastEvent(simulation) {
      await connectWatch(simulation);

      await simulation.applyEvent({ type: 'eraseWatch' });
      await simulation.applyEvent({ type: 'restartPhone' });

      expect(simulation.getWatchPayloads()).toEqual({});
    },
  });
});
