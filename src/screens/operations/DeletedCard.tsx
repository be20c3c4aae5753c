import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import type { Operation } from '../../ledger/records';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { CardFace } from './CardFace';
import { selectCardFacts, spokenFacts } from './cardFacts';

/** A deleted operation. The whole card is its Restore button. */
export function DeletedCard({ operation, onRestore }: { operation: Operation; onRestore: () => void }): ReactNode {
  const facts = useLedger(selectCardFacts)(operation);
  const date = showDay(operation.date);
  const restore = t('operations.bin.restore');
  return (
    <Touch
      label={[...spokenFacts(facts), date, restore]}
      onPress={onRestore}
      testID={`deleted-${operation.id}`}
      style={styles.card}
    >
      <CardFace facts={facts}>
        <View style={styles.line}>
          <Words variant="caption" tone="muted">
            {date}
          </Words>
          <Words variant="labelStrong" tone="accent">
            {restore}
          </Words>
        </View>
      </CardFace>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
