import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenBackground } from '@/components/common/ScreenBackground';
import { GAP, GUTTER } from '@/constants/layout';

/** A full screen with one centred column, which scrolls inside the safe area when it overflows. */
export function ScrollingScreen({ accentName, children }) {
  return (
    <ScreenBackground accentName={accentName}>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.column}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    gap: GAP,
  },
});
