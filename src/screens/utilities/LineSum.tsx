import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/Words';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { moneyOf } from '../../ledger/money/money';
import type { BillLine, Meter } from '../../ledger/records';
import { spansReplacement } from '../../ledger/utilities/charges';
import { showNumber } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { showPeriod, showPrice, showQuantity } from './figures';
import { MeterHeading } from './MeterHeading';

interface Props {
  meter: Meter;
  line: BillLine;
  code: CurrencyCode;
}

/** One line of a bill, with the arithmetic behind its amount. */
export function LineSum({ meter, line, code }: Props): ReactNode {
  const showMoney = useShowMoney();
  const steps = [
    t(spansReplacement(line) ? 'utilities.bill.readingsReplaced' : 'utilities.bill.readings', {
      from: showNumber(line.fromValue),
      to: showNumber(line.toValue),
    }),
    t('utilities.bill.sum', {
      quantity: showQuantity(line.consumption, meter.unit),
      price: showPrice(line.unitPrice, code),
      standing: showPrice(line.standingCharge, code),
    }),
  ];
  return (
    <View testID={`bill-line-${meter.id}`} style={styles.line}>
      <MeterHeading
        meter={meter}
        detail={showPeriod(line.fromDate, line.toDate)}
        figure={showMoney(moneyOf(line.amount, code))}
      />
      <Words variant="label" tone="muted">
        {steps.join('\n')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ line: { gap: SPACE.s } });
