module.exports = {
  type: 'watch',
  name: 'SidecardWatch',
  displayName: 'Sidecard',
  bundleIdentifier: '.watch',
  // Vertical paging and Observation need watchOS 10.
  deploymentTarget: '10.0',
  icon: '../../assets/images/watch-icon.png',
  images: { Logo: { '2x': '../../assets/images/logo.png' } },
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WatchKit'],
};
