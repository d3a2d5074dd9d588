import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { CONTACT_STORAGE_KEY } from '@/constants/storageKeys';

import { createFakeServices } from '../../dev/createFakeServices';
import { SAMPLE_CONTACTS } from '../../dev/sampleContacts';
import { createSwitchStore } from '../../dev/switches';
import { buildStoredJson } from './builders';

/**
 * Creates a phone made of fakes, which outlives a launch of the app. With `selections`, `contact`
 * is already stored. `storedJson` sets the stored text directly.
 */
export function createTestDevice({
  contact = SAMPLE_CONTACTS.typical,
  selections,
  ...options
} = {}) {
  const switches = createSwitchStore(options.switches);
  const storedJson = selections ? buildStoredJson(contact, selections) : options.storedJson;
  const storedItems = { [CONTACT_STORAGE_KEY]: storedJson };
  const backingStorage = {
    getItem: (key) => storedItems[key] ?? null,
    setItem: (key, value) => Object.assign(storedItems, { [key]: value }),
  };
  const calls = [];
  const recordCall = (name, argument) => calls.push({ name, argument });

  function TestPager({ ref, ...viewProps }) {
    useImperativeHandle(ref, () => ({
      setPageWithoutAnimation: (index) => recordCall('setPageWithoutAnimation', index),
    }));
    if (switches.getState().pagerRender === 'fails') {
      throw new Error('the pagerRender switch is "fails"');
    }
    return <View {...viewProps} />;
  }

  const services = createFakeServices({ switches, backingStorage, Pager: TestPager, recordCall });
  const getStoredJson = () => backingStorage.getItem(CONTACT_STORAGE_KEY);

  return {
    services,
    storedItems,
    initialJson: getStoredJson(),
    watch: services.watchLink.watch,
    homeScreen: services.appShortcuts.homeScreen,
    setSwitches: switches.setState,
    getStoredJson,
    getStoredRecord: () => JSON.parse(getStoredJson()),
    getCallArguments: (name) =>
      calls.filter((call) => call.name === name).map((call) => call.argument),
    isBrightnessRaised: () =>
      calls.findLast(({ name }) => name.endsWith('Brightness'))?.name === 'raiseBrightness',
  };
}
