// One currency: its dated rates, and what can be done with it.
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/overlay/Sheet';
import { present, type Close } from '../../components/overlay/stack';
import { runUndoable } from '../../components/overlay/undoable';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { selectRateBook } from '../../ledger/conversion';
import { isCurrencyNeeded, removeCurrency } from '../../ledger/currencyList';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import type { Rate } from '../../ledger/records';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { currencyTitle } from './currencyTitle';
import { DatedRateRow } from './DatedRateRow';
import { openRateForm } from './RateForm';
import { openReferenceForm } from './ReferenceForm';

/** A longer history takes the full height and is virtualised. */
const SHORT_HISTORY = 8;

export async function openCurrencySheet(code: CurrencyCode): Promise<void> {
  await present((close) => <CurrencySheet code={code} close={close} />);
}

function CurrencySheet({ code, close }: { code: CurrencyCode; close: Close }): ReactNode {
  const rates = useLedger(selectRateBook).history.get(code) ?? [];
  const needed = useLedger((ledger) => isCurrencyNeeded(ledger, code));
  const long = rates.length > SHORT_HISTORY;
  const row = (rate: Rate): ReactElement => <DatedRateRow key={rate.id} rate={rate} current={rate === rates[0]} />;
  const intro =
    rates.length === 0 ? (
      <EmptyState icon="swap-horizontal" title={t('currencies.noRate')} hint={t('currencies.noRateHint', { code })} />
    ) : (
      <Words variant="label" tone="muted">
        {t('currencies.historyHint')}
      </Words>
    );
  const closeIf = (done: boolean): void => (done ? close() : undefined);
  return (
    <Sheet
      title={currencyTitle(code)}
      onClose={close}
      fills={long}
      footer={
        <>
          <ButtonRow>
            <Button
              label={t('currencies.makeReference')}
              look="outlined"
              tone="text"
              onPress={() => openReferenceForm(code).then(closeIf)}
              testID="make-reference"
            />
            <Button label={t('currencies.addRate')} onPress={() => openRateForm(code)} testID="add-rate" />
          </ButtonRow>
          {!needed && (
            <Button
              label={t('currencies.remove', { code })}
              look="plain"
              tone="danger"
              onPress={() => runUndoable(removeCurrency(code), t('currencies.removed', { code })).then(closeIf)}
              testID="remove-currency"
            />
          )}
        </>
      }
    >
      {long ? (
        <FlatList
          data={rates}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={intro}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View style={styles.list}>
          {intro}
          {rates.map(row)}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
