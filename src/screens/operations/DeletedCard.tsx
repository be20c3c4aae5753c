import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import type { Operation } from '../../ledger/records';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { CardFace } from './CardFace';
import { selectCardFacts, spokenFacts } from './cardFacts';

/** A deleted operation. The whole card is its Restore button. */
export function DeletedCard({ operation, onRestore }: { operation: Operation; onRestore: () => void }): ReactNode {
  const facts = useLedger(selectCardFacts)(operation);
  const restore = t('operations.bin.restore');
  return (
    <Touch
      label={[...spokenFacts(facts), restore]}
      onPress={onRestore}
      testID={`deleted-${operation.id}`}
      style={styles.card}
    >
      <CardFace facts={facts}>
        <Words variant="labelStrong" tone="accent" style={styles.restore}>
          {restore}
        </Words>
      </CardFace>
    </Touch>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACE.s }, restore: { alignSelf: 'flex-end' } });
