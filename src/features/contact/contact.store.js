import { createStore } from 'zustand/vanilla';

import { DEFAULT_LOCALE } from '@/constants/locales';
import { CONTACT_STORAGE_KEY } from '@/constants/storageKeys';
import { createMatrixGetter, describeCode } from '@/lib/code';
import { clearItemKeys, createProfile, mapProfileKinds, pruneProfile } from '@/lib/profile';
import { planRefresh } from '@/lib/refresh';
import { createSerialQueue } from '@/lib/serialQueue';
import {
  contactRecordSchema,
  NewerFormatError,
  parseRecord,
  serializeRecord,
} from '@/lib/storageFormat';

function createRecord(snapshot, locale) {
  const updatedAt = new Date().toISOString();
  return {
    snapshot,
    profiles: mapProfileKinds((kind) => createProfile(kind, updatedAt)),
    settings: { locale, selectedContactId: snapshot?.id ?? null },
  };
}

/** Derives each profile's code. A code whose payload is unchanged keeps its encoded matrix. */
function deriveCodes({ snapshot, profiles }, previousCodes) {
  if (!snapshot) {
    return {};
  }
  return mapProfileKinds((kind) => {
    const code = describeCode(snapshot, profiles[kind]);
    const previousCode = previousCodes[kind];
    const isUnchanged = previousCode?.payload === code.payload;
    return {
      ...code,
      getMatrix: isUnchanged ? previousCode.getMatrix : createMatrixGetter(code.payload),
    };
  });
}

/**
 * Holds the snapshot, the profiles and the settings. Actions run one at a time, and state changes
 * only after the write succeeds: an action that rejects has changed nothing.
 */
export function createContactStore({ storage }) {
  const enqueue = createSerialQueue();

  return createStore((set, get) => {
    function publishRecord(record) {
      set({ ...record, codes: deriveCodes(record, get().codes), loadStatus: 'ready' });
    }

    async function writeChanges(changes) {
      const { snapshot, profiles, settings } = get();
      const record = { snapshot, profiles, settings, ...changes };
      await storage.setItem(CONTACT_STORAGE_KEY, serializeRecord(record));
      publishRecord(record);
    }

    async function loadRecord() {
      try {
        const json = await storage.getItem(CONTACT_STORAGE_KEY);
        publishRecord(
          json === null
            ? createRecord(null, DEFAULT_LOCALE)
            : parseRecord(json, contactRecordSchema),
        );
      } catch (error) {
        set({ loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
      }
    }

    async function saveProfile(draft, contactId) {
      const { snapshot, profiles } = get();
      if (snapshot?.id !== contactId) {
        throw new Error('contactId is no longer the id of the stored contact');
      }
      // A refresh can finish while the editor is open, so the draft may name removed items.
      const profile = pruneProfile({ ...draft, updatedAt: new Date().toISOString() }, snapshot);
      await writeChanges({ profiles: { ...profiles, [profile.kind]: profile } });
    }

    async function applyRefresh(snapshot) {
      const plan = planRefresh(get(), snapshot);
      const settings = { ...get().settings, selectedContactId: snapshot.id };
      await writeChanges({ snapshot, profiles: plan.profiles, settings });
      return plan;
    }

    // The snapshot stays, so that the name on the next card can be compared with it.
    async function markContactDeleted() {
      const { profiles, settings } = get();
      await writeChanges({
        profiles: mapProfileKinds((kind) => clearItemKeys(profiles[kind])),
        settings: { ...settings, selectedContactId: null },
      });
    }

    async function replaceRecord(snapshot) {
      await writeChanges(createRecord(snapshot, get().settings.locale));
    }

    async function saveLocale(locale) {
      const { loadStatus, settings } = get();
      if (loadStatus === 'ready' && settings.locale !== locale) {
        await writeChanges({ settings: { ...settings, locale } });
      }
    }

    return {
      ...createRecord(null, DEFAULT_LOCALE),
      codes: {},
      /** 'loading', 'ready', 'unreadable' or 'newerFormat'. */
      loadStatus: 'loading',

      loadRecord: () => enqueue(loadRecord),
      saveProfile: (draft, contactId) => enqueue(() => saveProfile(draft, contactId)),
      saveLocale: (locale) => enqueue(() => saveLocale(locale)),
      applyRefresh: (snapshot) => enqueue(() => applyRefresh(snapshot)),
      markContactDeleted: () => enqueue(markContactDeleted),
      replaceContact: (snapshot) => enqueue(() => replaceRecord(snapshot)),
      eraseRecord: () => enqueue(() => replaceRecord(null)),
    };
  });
}
