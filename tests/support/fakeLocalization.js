import { createStore, useStore } from 'zustand';

const localeStore = createStore(() => ({ locales: [{ languageTag: 'en-US' }] }));

export function setDeviceLanguages(languageTags) {
  localeStore.setState({ locales: languageTags.map((languageTag) => ({ languageTag })) });
}

export function useLocales() {
  return useStore(localeStore).locales;
}

export function useCalendars() {
  return [{ uses24hourClock: true }];
}
