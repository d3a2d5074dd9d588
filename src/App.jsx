import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/AppProviders';

const routeContext = require.context('../app');

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
