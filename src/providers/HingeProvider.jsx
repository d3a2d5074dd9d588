import { createContext, use, useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

const HingeContext = createContext(null);

/** Reads the hinge behind the splash screen, so that the first code is already clear of it. */
export function HingeProvider({ children }) {
  const hingeService = useServices().hinge;
  const [hinge, setHinge] = useState(null);

  useEffect(() => {
    const unsubscribe = hingeService.onHingeChange(setHinge);
    hingeService.getHinge().then(setHinge);
    return unsubscribe;
  }, [hingeService]);

  return <HingeContext value={hinge}>{children}</HingeContext>;
}

export function useHinge() {
  return use(HingeContext);
}
