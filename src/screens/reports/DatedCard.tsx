import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touch } from '../../components/Touch';
import { useLedger } from '../../hooks/useLedger';
import type { Operation } from '../../ledger/records';
import { showDay } from '../../services/locale';
import { SPACE } from '../../styles/tokens';
import { openEditor } from '../editor/openEditor';
import { CardFace } from '../operations/CardFace';
import { selectCardFacts, spokenFacts } from '../operations/cardFacts';

/** An operation's card with its date on it, for a list without day headings. */
export function DatedCard({ operation }: { operation: Operation }): ReactNode {
  const listed = useLedger(selectCardFacts)(operation);
  const facts = { ...listed, place: `${showDay(operation.date)} · ${listed.place}` };
  return (
    <Touch
      label={spokenFacts(facts)}
      onPress={() => openEditor({ action: 'edit', operation })}
      testID={`report-operation-${operation.id}`}
      style={styles.card}
    >
      <CardFace facts={facts} />
    </Touch>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: SPACE.xs } });
