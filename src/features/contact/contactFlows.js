import { FlowExit } from '@/features/contact/FlowExit';
import { formatFullName } from '@/lib/fullName';
import { createSnapshot } from '@/lib/snapshot';

/**
 * Creates the steps between a tap and a stored contact, for one run. Each flow resolves to an
 * outcome or throws. `confirmPrompt(prompt)` throws when the user declines, and `signal` aborts
 * when Change contact or Erase supersedes the run.
 */
export function createContactFlows({ contacts, contactStore, confirmPrompt, signal }) {
  function assertNotAborted() {
    if (signal.aborted) {
      throw new FlowExit('cancelled');
    }
  }

  async function runWrite(write) {
    assertNotAborted();
    try {
      return await write(contactStore.getState());
    } catch {
      throw new FlowExit('saveFailed');
    }
  }

  async function requireAccess() {
    if ((await contacts.requestAccess()) === 'denied') {
      throw new FlowExit('denied');
    }
  }

  /** Returns null only when the contact is not found under full access. */
  async function fetchSnapshot(contactId) {
    const contactDetails = await contacts.fetchDetails(contactId);
    if (contactDetails) {
      return createSnapshot(contactDetails, new Date().toISOString());
    }

    const access = await contacts.getAccess();
    if (access === 'denied') {
      throw new FlowExit('denied');
    }
    if (access === 'limited') {
      await confirmPrompt({ type: 'limitedAccess' });
      await contacts.presentAccessPicker();
      return fetchSnapshot(contactId);
    }
    return null;
  }

  async function pickSnapshot() {
    await requireAccess();
    const contactId = await contacts.pickContactId();
    if (contactId === null) {
      throw new FlowExit('cancelled');
    }
    const snapshot = await fetchSnapshot(contactId);
    if (!snapshot) {
      throw new FlowExit('readFailed');
    }
    return snapshot;
  }

  // A contact id can come to identify another person, whose details the kept flags would share.
  async function applyRefresh(snapshot) {
    assertNotAborted();
    const previousName = formatFullName(contactStore.getState().snapshot);
    const nextName = formatFullName(snapshot);
    if (nextName !== previousName) {
      await confirmPrompt({ type: 'nameChanged', previousName, nextName });
    }
    const plan = await runWrite((store) => store.applyRefresh(snapshot));
    return { type: 'refreshed', plan };
  }

  async function chooseContact() {
    const snapshot = await pickSnapshot();
    if (snapshot.id === contactStore.getState().snapshot?.id) {
      return applyRefresh(snapshot);
    }
    await runWrite((store) => store.replaceContact(snapshot));
    return { type: 'chosen' };
  }

  async function createContact(cancelLabel) {
    await requireAccess();
    if (!(await contacts.presentCreateForm(cancelLabel))) {
      throw new FlowExit('cancelled');
    }
    return chooseContact();
  }

  async function changeContact() {
    await confirmPrompt({ type: 'changeContact' });
    const outcome = await chooseContact();
    return outcome.type === 'chosen' ? { type: 'changed' } : outcome;
  }

  async function refreshContact() {
    const { selectedContactId } = contactStore.getState().settings;
    if (selectedContactId !== null) {
      await requireAccess();
      const snapshot = await fetchSnapshot(selectedContactId);
      if (snapshot) {
        return applyRefresh(snapshot);
      }
      await runWrite((store) => store.markContactDeleted());
    }
    await confirmPrompt({ type: 'contactDeleted' });
    return applyRefresh(await pickSnapshot());
  }

  return { chooseContact, createContact, changeContact, refreshContact };
}
