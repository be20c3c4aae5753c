import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { FieldError } from '../../components/form/FieldError';
import { Words } from '../../components/Words';
import { themed, useColors } from '../../context/Palette';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { AskedAmount } from '../../ledger/entry/entry';
import { t } from '../../services/texts';
import type { Tone } from '../../styles/colors';
import { FIGURE_WIDTH, SIZE, SPACE, TYPE } from '../../styles/tokens';

interface Props {
  asked: AskedAmount;
  label: string;
  tone: Tone;
  /** The keypad types here. */
  active: boolean;
  /** The only amount of its entry. */
  alone: boolean;
  error?: string;
  onFocus: () => void;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

const TEST_IDS = { amount: 'amount', targetAmount: 'target-amount', originalAmount: 'original-amount', fee: 'fee' };
/** Digits with at most a mark that cannot be read as grouping: such text needs no reading shown beside it. */
const PLAIN = /^\d*([.,]\d{0,2})?$/;
/** What a small phone leaves for the amount. Large text grows no wider, since the field would hide digits. */
const FIELD_WIDTH = 160;

/** One amount. It is a text field without the system's keyboard, so pasting and a hardware keyboard work too. */
export function AmountLine({
  asked,
  label,
  tone,
  active,
  alone,
  error,
  onFocus,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const showMoney = useShowMoney();
  const { field, code, text, money, estimated } = asked;
  const size =
    text.length > 18 ? TYPE.figure : text.length > 11 ? TYPE.figureLarge : alone ? TYPE.figureHero : TYPE.figureTotal;
  return (
    <View>
      <View style={[styles.line, active && { borderColor: colors[tone] }, !!error && styles.wrong]}>
        <View aria-hidden style={styles.labels}>
          <Words variant="caption" tone="muted">
            {estimated ? t('editor.estimated', { label }) : label}
          </Words>
          <Words variant="labelStrong">{code}</Words>
        </View>
        <TextInput
          aria-label={t('editor.amountIn', { label, code })}
          value={text}
          placeholder="0"
          placeholderTextColor={colors.muted}
          inputMode="none"
          autoFocus={active}
          autoCorrect={false}
          // A browser selects a moment after the focus, which would swallow a first digit typed at once.
          selectTextOnFocus={text !== ''}
          maxFontSizeMultiplier={Math.max(1, FIELD_WIDTH / ((text.length || 1) * FIGURE_WIDTH * size.fontSize))}
          onFocus={onFocus}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          testID={TEST_IDS[field]}
          style={[styles.input, size, estimated && styles.estimated]}
        />
      </View>
      <FieldError text={error} />
      {money && !estimated && !PLAIN.test(text) && (
        <Words variant="figure" aria-live="polite" testID={`${TEST_IDS[field]}-result`} style={styles.result}>
          = {showMoney(money)}
        </Words>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, borderBottomWidth: 2, borderColor: colors.border },
  wrong: { borderColor: colors.danger },
  labels: { maxWidth: '45%' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: 0,
    textAlign: 'right',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  estimated: { color: colors.muted },
  result: { textAlign: 'right' },
}));
