import { useState } from 'react';

import { createStores } from '@/features/createStores';
import { HingeProvider } from '@/providers/HingeProvider';
import { LocaleProvider } from '@/providers/LocaleProvider';
import { MotionProvider } from '@/providers/MotionProvider';
import { ServicesContext } from '@/providers/ServicesContext';
import { StoresContext } from '@/providers/StoresContext';

export function AppProviders({ services, children }) {
  const [stores] = useState(() => createStores(services));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <LocaleProvider>
          <MotionProvider>
            <HingeProvider>{children}</HingeProvider>
          </MotionProvider>
        </LocaleProvider>
      </StoresContext>
    </ServicesContext>
  );
}
