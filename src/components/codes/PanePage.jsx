import { ScrollView, StyleSheet, View } from 'react-native';

import { CodeTile } from '@/components/codes/CodeTile';
import { EmptyProfileView } from '@/components/codes/EmptyProfileView';

/** A page of the two-pane layout: only the code, or the reason why there is none. */
export function PanePage({ pageName, code, codeSize }) {
  if (!code.valid) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyProfileView pageName={pageName} status={code.status} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.content}>
      <CodeTile pageName={pageName} code={code} codeSize={codeSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
