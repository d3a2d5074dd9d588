import { createContactStore } from '@/features/contact/contact.store';
import { createContactFlowStore } from '@/features/contact/contactFlow.store';
import { createSyncStore } from '@/features/sync/sync.store';
import { createMatrixGetter } from '@/lib/code';

/** Creates the state of one launch on top of `services`. */
export function createStores({ contacts, storage, watchLink, appInfo }) {
  const { storeUrl } = appInfo;
  const shareCode = {
    payload: storeUrl,
    valid: storeUrl !== null,
    getMatrix: createMatrixGetter(storeUrl),
  };
  const contactStore = createContactStore({ storage });

  return {
    shareCode,
    contactStore,
    contactFlowStore: createContactFlowStore({ contacts, contactStore }),
    syncStore: createSyncStore({ watchLink, storage, contactStore, shareCode }),
  };
}
