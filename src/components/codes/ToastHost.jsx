import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { GAP, MAX_CONTENT_WIDTH, RADII } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsMotionReduced } from '@/providers/MotionProvider';

const SUCCESS_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 8000;

/** Shows and announces a `{ icon, accentName, title, message }` notice. */
export function showToast(notice) {
  const visibilityTime =
    notice.accentName === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
  Toast.show({ type: 'notice', props: notice, visibilityTime });
}

function NoticeToast({ icon, accentName, title, message, maxHeight }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  useAnnouncement(`${title}. ${message}`);
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.accents[accentName].border,
    boxShadow: `0 10px 30px ${colors.shadow}`,
  };

  return (
    <View style={[styles.toast, surface, { maxHeight }]}>
      <ScrollView alwaysBounceVertical={false}>
        <Pressable role="alert" onPress={() => Toast.hide()} style={styles.content}>
          {!isLargeText && <IconTile icon={icon} accentName={accentName} size={40} />}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" isMuted>
              {message}
            </AppText>
          </View>
        </Pressable>
      </ScrollView>
    </View>
  );
}

/** Shows toasts at the top of `pane`. */
export function ToastHost({ pane }) {
  const duration = useIsMotionReduced() ? 0 : 250;
  // The library keeps a hidden toast mounted offscreen, where a screen reader would still find it.
  const config = {
    notice: ({ isVisible, props }) =>
      isVisible && <NoticeToast {...props} maxHeight={pane.height} />,
  };

  return (
    <View style={[styles.pane, pane]}>
      <Toast
        type="notice"
        config={config}
        topOffset={0}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, borderRadius: RADII.group, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: GAP,
  },
  texts: { flex: 1 },
});
