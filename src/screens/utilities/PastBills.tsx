import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { moneyOf } from '../../ledger/money/money';
import { overlappingBillIds } from '../../ledger/utilities/billed';
import { billsOf } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import { navigator } from '../navigator';
import { showPeriod } from './figures';

const STEP = 12;

export function PastBills({ premisesId }: { premisesId: string }): ReactNode {
  const ledger = useScreenLedger((whole) => whole);
  const showMoney = useShowMoney();
  const [wanted, setWanted] = useState(STEP);
  const bills = billsOf(ledger, premisesId);
  const overlapping = overlappingBillIds(ledger, premisesId);
  if (bills.length === 0) return null;
  const shown = bills.filter(({ id }, at) => at < wanted || overlapping.has(id));
  return (
    <Group heading={t('utilities.bill.list')}>
      {shown.map(({ id, periodFrom, periodTo, total, currencyCode }) => (
        <Row
          key={id}
          leading={overlapping.has(id) && <Icon name="warning" tone="warning" />}
          label={showMoney(moneyOf(total, currencyCode))}
          detail={[showPeriod(periodFrom, periodTo), overlapping.has(id) && t('utilities.bill.overlaps')]
            .filter(Boolean)
            .join('\n')}
          onPress={() => navigator.navigate('bill', { billId: id })}
          testID="past-bill"
        />
      ))}
      {shown.length < bills.length && (
        <Button label={t('utilities.bill.earlier')} look="plain" onPress={() => setWanted(wanted + STEP)} />
      )}
    </Group>
  );
}
