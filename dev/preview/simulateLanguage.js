/** Puts the `language` switch in front of the browser's language list, and reports its changes. */
export function simulateLanguage(switches) {
  const browserLanguages = navigator.languages;

  Object.defineProperty(navigator, 'languages', {
    get() {
      const { language } = switches.getState();
      return language === 'browser' ? browserLanguages : [language, ...browserLanguages];
    },
  });

  switches.subscribe((state, previousState) => {
    if (state.language !== previousState.language) {
      window.dispatchEvent(new Event('languagechange'));
    }
  });
}
