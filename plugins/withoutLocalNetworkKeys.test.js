const { runMod } = require('../tests/prebuild/runMod');
const withoutLocalNetworkKeys = require('./withoutLocalNetworkKeys');

test('removes only the local network keys', async () => {
  const infoPlist = await runMod(withoutLocalNetworkKeys, {
    platform: 'ios',
    modName: 'infoPlist',
    modResults: {
      NSBonjourServices: ['_expo._tcp'],
      NSContactsUsageDescription: 'Contacts',
      NSLocalNetworkUsageDescription: 'Network',
    },
  });

  expect(infoPlist).toEqual({ NSContactsUsageDescription: 'Contacts' });
});
