import { StyleSheet } from 'react-native';

import { EnteringView } from '@/components/common/EnteringView';
import { MessageBlock } from '@/components/common/MessageBlock';
import { ScrollingScreen } from '@/components/common/ScrollingScreen';
import { GUTTER } from '@/constants/layout';

/** A full-screen message above its buttons, which are `children`. */
export function ErrorLayout({ children, ...content }) {
  return (
    <ScrollingScreen accentName={content.accentName}>
      <EnteringView style={styles.message}>
        <MessageBlock {...content} />
      </EnteringView>
      {children}
    </ScrollingScreen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});
