import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { present } from '../../components/overlay/stack';
import type { Spending } from '../../ledger/reports/byCategory';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { spendingName } from './categoryPresentation';
import { SpendingBar } from './SpendingBar';
import { SpendingSheet } from './SpendingSheet';

function showOperations(row: Spending, parent?: Spending): void {
  void present((close) => <SpendingSheet title={spendingName(row, parent)} row={row} close={close} />);
}

/** A top-level category. A parent opens to its children, and any other row opens its operations. */
export function RankedCategory({ row, fullShare }: { row: Spending; fullShare: number }): ReactNode {
  const [open, setOpen] = useState(false);
  if (row.parts.length === 0)
    return <SpendingBar row={row} fullShare={fullShare} onPress={() => showOperations(row)} />;
  return (
    <>
      <SpendingBar row={row} fullShare={fullShare} open={open} onPress={() => setOpen(!open)} />
      {open && (
        <View style={styles.parts}>
          {row.parts.map((part) => (
            <SpendingBar
              key={part.id}
              row={part}
              parent={row}
              fullShare={fullShare}
              onPress={() => showOperations(part, row)}
            />
          ))}
          <Button
            label={t('reports.categories.everything', { name: spendingName(row) })}
            look="plain"
            onPress={() => showOperations(row)}
            testID={`report-all-${row.id}`}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ parts: { paddingBottom: SPACE.xs } });
