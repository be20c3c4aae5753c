import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed, useColors } from '../../context/Palette';
import type { Key } from '../../ledger/money/sum';
import { nudge } from '../../services/haptics';
import { device } from '../../services/store';
import { t } from '../../services/texts';
import type { Tone } from '../../styles/colors';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens';

interface Props {
  tone: Tone;
  busy: boolean;
  onKey: (key: Key) => void;
  onSave: () => void;
  onSaveAndNext?: () => void;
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
/** Keys keep their places at any text size, so their labels grow only this much. */
const MAX_GROWTH = 1.15;
const TALL_SCREEN = 780;

/** The editor's own keypad, with Save under the thumb that pressed the add button. */
export function Keypad({ tone, busy, onKey, onSave, onSaveAndNext }: Props): ReactNode {
  const styles = useStyles();
  const fill = { backgroundColor: useColors()[tone] };
  const oneRow = { minHeight: useWindowDimensions().height >= TALL_SCREEN ? 54 : SIZE.touch };
  const press = (key: Key): void => {
    nudge();
    onKey(key);
  };
  const keyButton = (key: Key, style: StyleProp<ViewStyle>): ReactNode => {
    const name = NAMES[key];
    return (
      <Touch
        key={key}
        label={name ? t(`editor.keys.${name}`) : key}
        onPress={() => press(key)}
        testID={`key-${name ?? key}`}
        style={[styles.key, styles.grow, oneRow, style]}
      >
        <Words variant="figureTotal" tone={name && name !== 'point' ? tone : 'text'} maxFontSizeMultiplier={MAX_GROWTH}>
          {key}
        </Words>
      </Touch>
    );
  };
  return (
    // A mouse click on a key must leave the focus in the amount, where the keyboard types.
    <View onPointerDown={(event) => event.preventDefault()} style={styles.row}>
      <View style={styles.digits}>
        {ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((key, column) => keyButton(key, column === 3 && styles.operator))}
          </View>
        ))}
      </View>
      <View style={styles.side}>
        <Touch
          label={t('editor.keys.erase')}
          onPress={() => press('erase')}
          onLongPress={() => press('clear')}
          testID="key-erase"
          style={[styles.key, oneRow]}
        >
          <Icon name="backspace-outline" />
        </Touch>
        {onSaveAndNext && (
          <Touch
            label={t('editor.saveAndNext')}
            disabled={busy}
            onPress={onSaveAndNext}
            testID="save-and-next"
            style={[styles.key, styles.outlined, oneRow]}
          >
            <Words variant="caption" centred maxFontSizeMultiplier={MAX_GROWTH}>
              {t('editor.saveAndNext')}
            </Words>
          </Touch>
        )}
        <Touch
          label={t('common.save')}
          disabled={busy}
          onPress={onSave}
          testID="save"
          style={[styles.key, styles.grow, fill]}
        >
          <Icon name="checkmark" tone="onFill" />
          <Words variant="labelStrong" tone="onFill" maxFontSizeMultiplier={MAX_GROWTH}>
            {t('common.save')}
          </Words>
        </Touch>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  digits: { flex: 1, gap: SPACE.xs },
  side: { width: 88, gap: SPACE.xs },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card, backgroundColor: colors.well },
  grow: { flex: 1 },
  operator: { flex: 0.8 },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.panel },
}));
