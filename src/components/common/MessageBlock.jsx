import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { GAP } from '@/constants/layout';

/** The centred icon, title and explanation of a dialog, an empty page or an error screen. */
export function MessageBlock({ icon, accentName, title, message }) {
  return (
    <View style={styles.block}>
      <IconTile icon={icon} accentName={accentName} size={64} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', alignSelf: 'stretch', gap: GAP },
});
