import { useServices } from '@/providers/ServicesContext';
import { useContactFlowStore } from '@/providers/StoresContext';

/** Returns a function that opens the system settings and clears the 'denied' outcome. */
export function useOpenAccessSettings() {
  const { links } = useServices();
  const clearOutcome = useContactFlowStore((state) => state.clearOutcome);

  return function openAccessSettings() {
    clearOutcome();
    links.openSettings();
  };
}
