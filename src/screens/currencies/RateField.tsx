import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import type { FieldBinding } from '../../hooks/useForm';
import { oppositeValue } from '../../ledger/impliedRate';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { asTyped } from '../../ledger/money/parse';
import { checkRateValue } from '../../ledger/rates';
import { attempt } from '../../ledger/refusal';
import { showNumber } from '../../services/locale';
import { device } from '../../services/store';
import { t } from '../../services/texts';
import { quoteText } from './quoteText';

interface Props {
  code: CurrencyCode;
  base: CurrencyCode;
  rate: FieldBinding<string>;
  inverted: FieldBinding<boolean>;
  /** Beneath the field until something is typed. */
  hint?: string;
  autoFocus?: boolean;
  testID?: string;
}

/** A rate, typed in either direction. */
export function RateField({ code, base, rate, inverted, hint, autoFocus, testID = 'rate' }: Props): ReactNode {
  const [touched, setTouched] = useState(false);
  const [turned, setTurned] = useState<{ from: string; to: string }>();
  const [unit, worth] = inverted.value ? [base, code] : [code, base];
  const value = attempt(() => checkRateValue(rate.value, device.decimalMark));
  const opposite = value && oppositeValue(value);

  // A number that the user typed stays, since it was the direction that was wrong. A prefilled one keeps its meaning.
  const flip = (): void => {
    if (opposite && !touched) {
      const to = turned?.to === rate.value ? turned.from : asTyped(opposite, device.decimalMark);
      setTurned({ from: rate.value, to });
      rate.onChange(to);
    }
    inverted.onChange(!inverted.value);
  };

  return (
    <View style={styles.line}>
      <View style={styles.field}>
        <TextField
          label={t('currencies.rateLabel', { code: unit, base: worth })}
          hint={
            value && opposite
              ? t('currencies.bothWays', {
                  quote: quoteText({ unit, value, worth }),
                  unit: worth,
                  value: showNumber(opposite),
                  worth: unit,
                })
              : hint
          }
          keyboardType="decimal-pad"
          autoFocus={autoFocus}
          selectTextOnFocus
          {...rate}
          onChange={(text) => {
            setTouched(true);
            rate.onChange(text);
          }}
          testID={testID}
        />
      </View>
      <View style={styles.flip}>
        <IconButton
          icon="swap-horizontal"
          tone="accent"
          label={t('currencies.flip')}
          onPress={flip}
          testID={`${testID}-flip`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, field: { flex: 1 }, flip: { marginTop: 23 } });
