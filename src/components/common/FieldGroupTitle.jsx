import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';

export function FieldGroupTitle({ title, style }) {
  return (
    <AppText role="heading" variant="groupTitle" isMuted style={[styles.title, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 6, paddingTop: 6, paddingBottom: 8 },
});
