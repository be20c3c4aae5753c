import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipFace } from '../../components/ChipFace';
import { DayTrigger, type DayTriggerProps } from '../../components/form/DayTrigger';
import { SIZE } from '../../styles/tokens';

interface Props extends Omit<DayTriggerProps, 'children'> {
  text: string;
  chosen?: boolean;
}

/** A chip that opens the date picker. */
export function DayChip({ text, chosen, ...trigger }: Props): ReactNode {
  return (
    <DayTrigger {...trigger}>
      <View style={styles.target}>
        <ChipFace icon="calendar-outline" label={text} chosen={chosen} />
      </View>
    </DayTrigger>
  );
}

const styles = StyleSheet.create({ target: { minHeight: SIZE.touch, justifyContent: 'center' } });
