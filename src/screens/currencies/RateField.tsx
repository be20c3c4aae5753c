import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import type { FieldBinding } from '../../hooks/useForm';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { parseDecimal } from '../../ledger/money/parse';
import { attempt } from '../../ledger/refusal';
import { showNumber } from '../../services/locale';
import { device } from '../../services/store';
import { t } from '../../services/texts';

interface Props {
  code: CurrencyCode;
  base: CurrencyCode;
  rate: FieldBinding<string>;
  inverted: FieldBinding<boolean>;
  /** Beneath the field until something is typed. */
  hint?: string;
  testID?: string;
}

/** A rate, typed in either direction. */
export function RateField({ code, base, rate, inverted, hint, testID = 'rate' }: Props): ReactNode {
  const [unit, worth] = inverted.value ? [base, code] : [code, base];
  const read = attempt(() => parseDecimal(rate.value, device.decimalMark));
  return (
    <View style={styles.line}>
      <View style={styles.field}>
        <TextField
          label={t('currencies.rateLabel', { code: unit, base: worth })}
          hint={read ? `1 ${unit} = ${showNumber(read)} ${worth}` : hint}
          keyboardType="decimal-pad"
          {...rate}
          testID={testID}
        />
      </View>
      <View style={styles.flip}>
        <IconButton
          icon="swap-horizontal"
          tone="accent"
          label={t('currencies.flip')}
          onPress={() => inverted.onChange(!inverted.value)}
          testID={`${testID}-flip`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, field: { flex: 1 }, flip: { marginTop: 23 } });
