import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Words } from '../../components/Words';
import type { Tone } from '../../styles/colors';

interface Props {
  caption: string;
  figure: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** A figure beneath its caption, which a screen reader takes as one. */
export function CaptionedFigure({ caption, figure, tone, style, testID }: Props): ReactNode {
  return (
    <View accessible style={[styles.pair, style]}>
      <Words variant="caption" tone="muted">
        {caption}
      </Words>
      <Words variant="figure" tone={tone} testID={testID}>
        {figure}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { maxWidth: '100%' } });
