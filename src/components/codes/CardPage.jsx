import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeCard } from '@/components/codes/CodeCard';
import { CodeTile } from '@/components/codes/CodeTile';
import { EmptyProfileView } from '@/components/codes/EmptyProfileView';
import { GAP } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

/**
 * A page of the one-pane layout. A native pager takes no height from its pages, so the current
 * page reports the least that it needs through `onMinHeight`.
 */
export function CardPage({ pageName, code, codeSize, isCurrent, onMinHeight }) {
  const [frameHeight, setFrameHeight] = useState(0);
  const [messageHeight, handleMessageLayout] = useMeasuredSize('height');
  const minHeight = frameHeight + GAP + (code.valid ? codeSize.min : messageHeight);

  useEffect(() => {
    if (isCurrent) {
      onMinHeight(minHeight);
    }
  }, [isCurrent, minHeight, onMinHeight]);

  return (
    <CodeCard pageName={pageName} code={code} onFrameHeight={setFrameHeight} style={styles.card}>
      <View style={styles.body}>
        {code.valid ? (
          <CodeTile pageName={pageName} code={code} codeSize={codeSize} />
        ) : (
          <EmptyProfileView
            pageName={pageName}
            status={code.status}
            onContentLayout={handleMessageLayout}
          />
        )}
      </View>
    </CodeCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  body: { flexGrow: 1, justifyContent: 'center', marginTop: GAP },
});
