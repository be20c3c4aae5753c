import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/Words';
import { SPACE } from '../../styles/tokens';

interface Props {
  text: string;
  testID?: string;
  /** What stands at the end of the line. */
  children: ReactNode;
}

/** The line above a group of cards. */
export function ListHeading({ text, testID, children }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.line}>
      <Words variant="labelStrong" tone="muted" role="heading" style={styles.text}>
        {text}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.s },
});
