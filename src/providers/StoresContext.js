import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export function useContactStore(selector) {
  return useStore(use(StoresContext).contactStore, selector);
}

export function useContactFlowStore(selector) {
  return useStore(use(StoresContext).contactFlowStore, selector);
}

export function useSyncStore(selector) {
  return useStore(use(StoresContext).syncStore, selector);
}

export function useShareCode() {
  return use(StoresContext).shareCode;
}
