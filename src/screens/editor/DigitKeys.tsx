import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import type { Key } from '../../ledger/money/sum';
import { device } from '../../services/store';
import { t } from '../../services/texts';
import type { Tone } from '../../styles/colors';
import { MAX_GROWTH, useKeyStyles } from './keyStyles';

interface Props {
  tone: Tone;
  minHeight: number;
  onKey: (key: Key) => void;
}

const ROWS: readonly (readonly Key[])[] = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  [device.decimalMark, '0', '00', '+'],
];
const NAMES: Partial<Record<Key, 'point' | 'divide' | 'times' | 'minus' | 'plus'>> = {
  '.': 'point',
  ',': 'point',
  '÷': 'divide',
  '×': 'times',
  '−': 'minus',
  '+': 'plus',
};

/** The digits and operators. They do not redraw as the amount changes. */
export const DigitKeys = memo(function DigitKeys({ tone, minHeight, onKey }: Props): ReactNode {
  const styles = useKeyStyles();
  const keyButton = (key: Key): ReactNode => {
    const name = NAMES[key];
    const operator = name && name !== 'point';
    return (
      <Touch
        key={key}
        label={name ? t(`editor.keys.${name}`) : key}
        onPress={() => onKey(key)}
        testID={`key-${name ?? key}`}
        style={[styles.key, operator ? styles.operator : styles.grow, { minHeight }]}
      >
        <Words variant="figureTotal" tone={operator ? tone : 'text'} maxFontSizeMultiplier={MAX_GROWTH}>
          {key}
        </Words>
      </Touch>
    );
  };
  return (
    <View style={styles.digits}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(keyButton)}
        </View>
      ))}
    </View>
  );
});
