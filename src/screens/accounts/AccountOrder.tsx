import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MoveButtons } from '../../components/MoveButtons';
import { reportingFailure } from '../../components/overlay/ask';
import { Sheet } from '../../components/overlay/Sheet';
import { present, type Close } from '../../components/overlay/stack';
import { Row } from '../../components/Row';
import { useLedger } from '../../hooks/useLedger';
import { moveAccount, selectActiveAccounts } from '../../ledger/accounts';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { AccountDisc } from './AccountDisc';

export function openAccountOrder(): void {
  void present((close) => <AccountOrder close={close} />);
}

/** Each move is saved as it is made. */
function AccountOrder({ close }: { close: Close }): ReactNode {
  const accounts = useLedger(selectActiveAccounts);
  return (
    <Sheet title={t('common.reorder')} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
      <View style={styles.rows}>
        {accounts.map((account, position) => (
          <Row
            key={account.id}
            label={account.name}
            detail={account.currencyCode}
            leading={<AccountDisc account={account} />}
            trailing={
              <MoveButtons
                name={account.name}
                position={position}
                count={accounts.length}
                onMove={(step) => reportingFailure(() => store.run(moveAccount(account.id, step)))}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.l } });
