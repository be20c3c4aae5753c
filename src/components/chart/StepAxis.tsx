import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { Words } from '../Words';
import { nearestStep, sharesOf } from './geometry';
import type { ChartData } from './series';

/** Further from the centre than this, a third date would crowd one of the ends. */
const NEAR_CENTRE = 0.05;

/** The first and last dates, and a third beneath the step nearest the centre. */
export function StepAxis({ data }: { data: ChartData }): ReactNode {
  const { steps, showStep } = data;
  const shares = sharesOf(data);
  const middle = nearestStep(shares, 0.5);
  const offset = (shares[middle] ?? 0) - 0.5;
  const shift = Math.abs(offset) <= NEAR_CENTRE ? 3 * offset : undefined;
  const marks = [
    ['left', steps.length > 1 && steps[0], 1 + (shift ?? 0)],
    ['center', shift !== undefined && steps[middle], 1],
    ['right', steps.length > 1 && steps.at(-1), 1 - (shift ?? 0)],
  ] as const;
  return (
    <View aria-hidden style={styles.axis}>
      {marks.map(
        ([textAlign, step, flex]) =>
          !!step && (
            <Words
              key={textAlign}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.4}
              style={{ textAlign, flex }}
            >
              {showStep(step)}
            </Words>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.s } });
