import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { Platform, Share } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';

import { createTestDevice } from '../../tests/support/createTestDevice';

const mockListeners = new Map();
const mockNativeModule = {
  sendCodes: jest.fn(),
  addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => mockNativeModule,
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '2.3.4',
    android: { package: 'test.example' },
    extra: { appStoreId: '123' },
  },
}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-contacts/legacy', () => ({}));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'both', title: 'Both' },
  setItems: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('provides the same services as the fakes', () => {
  expect(Object.keys(createDeviceServices())).toEqual(Object.keys(createTestDevice().services));
});

test.each(['appShortcuts', 'brightness', 'contacts', 'haptics', 'hinge', 'links', 'watchLink'])(
  '%s has the same calls as its fake',
  (serviceName) => {
    const listCalls = (service) =>
      Object.keys(service).filter((name) => typeof service[name] === 'function');

    expect(listCalls(createDeviceServices()[serviceName])).toEqual(
      listCalls(createTestDevice().services[serviceName]),
    );
  },
);

test('reads the version and the store address from the app config', () => {
  expect(createDeviceServices().appInfo).toEqual({
    version: '2.3.4',
    storeUrl: 'https://apps.apple.com/app/id123',
  });
});

test('resolves a missing storage key to null', async () => {
  expect(await createDeviceServices().storage.getItem('missing')).toBeNull();
});

test('shares text as the message, which both platforms keep', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createDeviceServices().links.shareText('Get it: https://example.test');

  expect(share).toHaveBeenCalledWith({ message: 'Get it: https://example.test' });
});

test('plays Android haptics through the API that needs no VIBRATE permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createDeviceServices().haptics.playSelection();

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});

test('opens a URL through the system', () => {
  createDeviceServices().links.openUrl('https://example.test');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.test');
});

test('sends a watch message as JSON beside its sentAt', () => {
  createDeviceServices().watchLink.sendCodes({ type: 'codes', sentAt: 'T1', codes: [] });

  expect(mockNativeModule.sendCodes).toHaveBeenCalledWith(
    '{"type":"codes","sentAt":"T1","codes":[]}',
    'T1',
  );
});

test.each(['onAck', 'onMessage', 'onStateChange'])(
  'listens to %s until unsubscribed',
  (eventName) => {
    const callback = jest.fn();

    const unsubscribe = createDeviceServices().watchLink[eventName](callback);
    expect(mockListeners.get(eventName)).toBe(callback);

    unsubscribe();
    expect(mockListeners.has(eventName)).toBe(false);
  },
);

test('reports a hinge event without a hinge as null', () => {
  const callback = jest.fn();
  createDeviceServices().hinge.onHingeChange(callback);

  mockListeners.get('onHingeChange')({});

  expect(callback).toHaveBeenCalledWith(null);
});

test('reads the page of the launching shortcut', () => {
  expect(createDeviceServices().appShortcuts.getLaunchPageName()).toBe('both');
});

test.each([
  ['ios', 'symbol:briefcase'],
  ['android', 'shortcut_work'],
])('on %s, gives the Work shortcut the icon %s', (platform, icon) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createDeviceServices().appShortcuts.setShortcuts([{ pageName: 'work', title: 'Work' }]);

  expect(QuickActions.setItems).toHaveBeenLastCalledWith([
    { id: 'work', title: 'Work', icon, params: { url: 'sidecard://codes?page=work' } },
  ]);
});
