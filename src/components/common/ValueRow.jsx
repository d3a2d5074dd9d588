import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GroupedRow } from '@/components/common/GroupedRow';
import { GAP } from '@/constants/layout';

/** A grouped row with `label` first and `value` or `children` last. They stack when space ends. */
export function ValueRow({ label, value, children, ...rowProps }) {
  return (
    <GroupedRow {...rowProps}>
      <View style={styles.content}>
        <AppText variant="bodyStrong">{label}</AppText>
        {value && <AppText isMuted>{value}</AppText>}
        {children}
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 2,
  },
});
