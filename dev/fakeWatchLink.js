import { createEventChannel } from './eventChannel';
import { simulateCall } from './switches';

const LINK_SWITCH_NAMES = ['watchPairing', 'watchApp', 'watchConnection'];

/**
 * A WatchLink with a watch behind it. It keeps the latest context in memory, and delivers and
 * acknowledges it only while the watch is reachable. `watch` is the wearer's side.
 */
export function createFakeWatchLink(switches) {
  const ackChannel = createEventChannel();
  const messageChannel = createEventChannel();
  const stateChannel = createEventChannel();
  let latestContext = null;
  let ackedSentAt = null;
  let watchRecord = { sentAt: null, codes: [] };

  function readState() {
    const { watchPairing, watchApp, watchConnection } = switches.getState();
    const paired = watchPairing === 'paired';
    const appInstalled = paired && watchApp === 'installed';
    const lastSentAt = latestContext?.sentAt ?? null;
    return {
      paired,
      appInstalled,
      reachable: appInstalled && watchConnection === 'reachable',
      lastSentAt,
      ackedSentAt,
      pending: lastSentAt !== ackedSentAt,
    };
  }

  function receiveAck(sentAt) {
    if (sentAt === latestContext?.sentAt) {
      ackedSentAt = sentAt;
    }
    ackChannel.emitEvent({ sentAt });
  }

  const watch = {
    getCodes: () => watchRecord.codes,
    eraseCodes() {
      watchRecord = { ...watchRecord, codes: [] };
      messageChannel.emitEvent({ type: 'erase' });
    },
    reinstallApp() {
      watchRecord = { sentAt: null, codes: [] };
      latestContext = null;
      ackedSentAt = null;
      stateChannel.emitEvent(readState());
    },
    /** A test replaces this to delay or repeat acks. */
    sendAck: receiveAck,
  };

  function deliverContext() {
    if (!latestContext || !readState().reachable) {
      return;
    }
    const { sentAt, codes } = latestContext;
    if (sentAt !== watchRecord.sentAt) {
      watchRecord = { sentAt, codes };
    }
    watch.sendAck(sentAt);
  }

  async function sendCodes(message) {
    await simulateCall(switches, 'watchSend');
    if (!readState().appInstalled) {
      throw new Error('sendCodes needs a paired watch with the app installed');
    }
    latestContext = message;
    deliverContext();
  }

  switches.subscribe((state, previousState) => {
    if (LINK_SWITCH_NAMES.some((name) => state[name] !== previousState[name])) {
      deliverContext();
      stateChannel.emitEvent(readState());
    }
  });

  return {
    getState: async () => readState(),
    sendCodes,
    onAck: ackChannel.addListener,
    onMessage: messageChannel.addListener,
    onStateChange: stateChannel.addListener,
    watch,
  };
}
