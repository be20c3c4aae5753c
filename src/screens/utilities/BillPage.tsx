import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { moneyOf } from '../../ledger/money/money';
import { indexById } from '../../ledger/records';
import { overlappingBillIds } from '../../ledger/utilities/billed';
import { deleteBill } from '../../ledger/utilities/bills';
import { selectBills, selectMeters, selectPremises } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { FittedFigure } from '../accounts/FittedFigure';
import type { Routes } from '../routes';
import { BillExpenses } from './BillExpenses';
import { DeleteButton } from './DeleteButton';
import { showPeriod } from './figures';
import { GonePage } from './GonePage';
import { LineSum } from './LineSum';

export function BillPage({ route, navigation }: NativeStackScreenProps<Routes, 'bill'>): ReactNode {
  const ledger = useScreenLedger((whole) => whole);
  const showMoney = useShowMoney();
  const title = t('utilities.bill.title');
  const bill = selectBills(ledger).find(({ id }) => id === route.params.billId);
  if (!bill) return <GonePage title={title} />;
  const meters = indexById(selectMeters(ledger));
  return (
    <Screen
      title={title}
      actions={
        <DeleteButton
          command={deleteBill(bill.id)}
          question={{ title: t('utilities.bill.deleteTitle'), body: t('utilities.bill.deleteBody') }}
          doneText={t('utilities.bill.deleted')}
          onDeleted={navigation.goBack}
        />
      }
    >
      {overlappingBillIds(ledger, bill.premisesId).has(bill.id) && (
        <Notice tone="warning" text={t('utilities.bill.overlapHint')} testID="bills-overlap" />
      )}
      <Group>
        <View style={styles.part}>
          <Words variant="bodyStrong" centred>
            {selectPremises(ledger).find(({ id }) => id === bill.premisesId)?.name}
          </Words>
          <FittedFigure variant="figureHero" beside={4 * SPACE.l} centred testID="bill-total">
            {showMoney(moneyOf(bill.total, bill.currencyCode))}
          </FittedFigure>
          <Words variant="label" tone="muted" centred>
            {showPeriod(bill.periodFrom, bill.periodTo)}
          </Words>
        </View>
        {bill.lines.map((line) => {
          const meter = meters.get(line.meterId);
          return (
            meter && (
              <View key={line.id} style={styles.part}>
                <LineSum meter={meter} line={line} code={bill.currencyCode} />
              </View>
            )
          );
        })}
      </Group>
      {bill.lines.length === 0 && <Notice text={t('utilities.bill.noLines')} />}
      <BillExpenses billId={bill.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { padding: SPACE.l } });
