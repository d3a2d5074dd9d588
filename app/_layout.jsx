import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { StorageErrorScreen } from '@/components/errors/StorageErrorScreen';
import { AppStack } from '@/components/navigation/AppStack';
import { useAppShortcuts } from '@/features/contact/hooks/useAppShortcuts';
import { useStoredRecord } from '@/features/contact/hooks/useStoredRecord';
import { useWatchSync } from '@/features/sync/hooks/useWatchSync';
import { useContactStore } from '@/providers/StoresContext';
import { FONT_ASSETS } from '@/theme/fonts';

export { UnexpectedErrorScreen as ErrorBoundary } from '@/components/errors/UnexpectedErrorScreen';

// A link to the editor or to a sheet opens it above the pager.
export const unstable_settings = { anchor: '(app)/codes' };

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored record have loaded or failed. */
export default function LaunchLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useContactStore((state) => state.loadStatus);
  const isLaunching = loadStatus === 'loading' || !(areFontsLoaded || fontError);
  useStoredRecord();
  useWatchSync();
  useAppShortcuts();

  useEffect(() => {
    if (!isLaunching) {
      SplashScreen.hide();
    }
  }, [isLaunching]);

  if (isLaunching) {
    return null;
  }
  return (
    <>
      <StatusBar style="auto" />
      {loadStatus === 'ready' ? <AppStack /> : <StorageErrorScreen loadStatus={loadStatus} />}
    </>
  );
}
