import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { RADII } from '@/constants/layout';
import { useAccent } from '@/hooks/useAccent';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** An inline message. It is announced when it appears or changes, unless `isStatic`. */
export function NoticeBanner({ icon, accentName, title, message, isStatic }) {
  const { color, fill, border } = useAccent(accentName);
  const isLargeText = useIsLargeText();
  useAnnouncement(isStatic ? null : [title, message].filter(Boolean).join('. '));

  return (
    <View
      accessible
      role={isStatic ? undefined : 'alert'}
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <AppIcon name={icon} color={color} />
      <View style={styles.texts}>
        {title && <AppText variant="captionStrong">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  stacked: { flexDirection: 'column' },
  texts: { flexShrink: 1, gap: 2, maxWidth: '100%' },
});
