import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { Words } from '../Words';
import type { ChartData } from './series';

/** The first and last dates, and the middle one where a step stands exactly there. */
export function StepAxis({ data: { steps, showStep } }: { data: ChartData }): ReactNode {
  const last = steps.length - 1;
  const marks = [
    ['left', last > 0 && steps[0]],
    ['center', steps[last / 2]],
    ['right', last > 0 && steps[last]],
  ] as const;
  return (
    <View aria-hidden style={styles.axis}>
      {marks.map(
        ([textAlign, step]) =>
          !!step && (
            <Words key={textAlign} variant="caption" tone="muted" style={[styles.mark, { textAlign }]}>
              {showStep(step)}
            </Words>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.m },
  mark: { flex: 1 },
});
