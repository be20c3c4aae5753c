import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Disc } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectAccountsById } from '../../ledger/accounts';
import { effectOn } from '../../ledger/balances';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { TotalHeading } from '../accounts/TotalHeading';
import { openEditor } from '../editor/openEditor';

export function OperationsTab(): ReactNode {
  const pages = useLedger((ledger) => ledger.operations.pages);
  const accounts = useLedger(selectAccountsById);
  const tree = useLedger(selectCategoryTree);
  const showMoney = useShowMoney();
  return (
    <Screen tab title={<TotalHeading />} scrolls={false}>
      <FlashList
        data={pages.flatMap((page) => page.live)}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="receipt-outline" title={t('operations.empty')} />}
        renderItem={({ item: operation }) => {
          const account = accounts.get(operation.accountId);
          if (!account) return null;
          const { name, color } = tree.resolve(operation.categoryId) ?? account;
          return (
            <Row
              label={name}
              detail={showDay(operation.date)}
              leading={<Disc icon="pricetag" color={color} />}
              trailing={
                <Words variant="figure">
                  {showMoney({ minor: effectOn(account.id, operation), code: account.currencyCode })}
                </Words>
              }
              onPress={() => openEditor({ action: 'edit', operation })}
              testID={`operation-${operation.id}`}
            />
          );
        }}
      />
    </Screen>
  );
}
