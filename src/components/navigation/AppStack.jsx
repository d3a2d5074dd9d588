import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, RADII } from '@/constants/layout';
import { useHasContact } from '@/features/contact/hooks/useHasContact';
import { useColors } from '@/hooks/useColors';
import { useIsMotionReduced } from '@/providers/MotionProvider';

// The content height of each sheet at font scale 1. Taller content scrolls.
const SYNC_SHEET_HEIGHT = 620;
const ABOUT_SHEET_HEIGHT = 480;

function getSheetOptions(contentHeight, { width, height, fontScale }, borderColor) {
  // In a wide window iOS shows a floating sheet, and a detent is a fraction of that sheet.
  const detent = width > MAX_CONTENT_WIDTH ? 1 : Math.min((contentHeight * fontScale) / height, 1);
  return {
    presentation: 'formSheet',
    sheetAllowedDetents: [detent],
    sheetCornerRadius: RADII.card,
    sheetGrabberVisible: true,
    contentStyle: [styles.sheet, { borderColor }],
  };
}

/** The routes. Welcome exists only without a contact, and the other screens only with one. */
export function AppStack() {
  const { background, border } = useColors();
  const window = useWindowDimensions();
  const hasContact = useHasContact();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={!hasContact}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        <Stack.Protected guard={hasContact}>
          <Stack.Screen name="(app)/codes" options={{ animation: 'none' }} />
          <Stack.Screen name="(modals)/profile/[kind]" options={{ presentation: 'modal' }} />
          <Stack.Screen
            name="(modals)/sync"
            options={getSheetOptions(SYNC_SHEET_HEIGHT, window, border)}
          />
          <Stack.Screen
            name="(modals)/about"
            options={getSheetOptions(ABOUT_SHEET_HEIGHT, window, border)}
          />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
});
