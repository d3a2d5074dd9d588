import { CONTACT_EDITS, SAMPLE_CONTACTS } from './sampleContacts';
import { simulateCall } from './switches';

export function createFakeContacts(switches) {
  const sharedContactIds = new Set();

  const applyEdit = (contact) => CONTACT_EDITS[switches.getState().contactEdit](contact);
  const getAccess = async () => switches.getState().contactAccess;

  async function pickContactId() {
    const { systemPicker, pickedContact } = switches.getState();
    return systemPicker === 'picks' ? applyEdit(SAMPLE_CONTACTS[pickedContact]).id : null;
  }

  async function fetchDetails(contactId) {
    await simulateCall(switches, 'contactRead');
    const access = await getAccess();
    const isVisible =
      access === 'full' || (access === 'limited' && sharedContactIds.has(contactId));
    const contact = Object.values(SAMPLE_CONTACTS)
      .map(applyEdit)
      .find(({ id }) => id === contactId);
    return isVisible && contact ? contact : null;
  }

  async function presentAccessPicker() {
    sharedContactIds.add(await pickContactId());
  }

  return {
    getAccess,
    requestAccess: getAccess,
    pickContactId,
    fetchDetails,
    presentAccessPicker,
    presentCreateForm: async () => switches.getState().systemPicker === 'picks',
  };
}
