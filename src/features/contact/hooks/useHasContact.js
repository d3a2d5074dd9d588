import { useContactStore } from '@/providers/StoresContext';

export function useHasContact() {
  return useContactStore((state) => state.snapshot !== null);
}
