import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/form/FieldError';
import { offerUndo } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import type { Command } from '../../ledger/command';
import type { Template } from '../../ledger/records';
import { confirmOccurrence, skipOccurrence } from '../../ledger/templates/posting';
import { showDay } from '../../services/locale';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';

export function DueButtons({ template: { id, nextDue } }: { template: Template }): ReactNode {
  const { busy, errors, submit } = useForm({});
  const run = (command: Command, outcome: 'skipped' | 'confirmed'): Promise<void> =>
    submit(async () => offerUndo(await store.run(command), t(`templates.${outcome}`, { date: showDay(nextDue) })));
  return (
    <View style={styles.buttons}>
      <FieldError text={errors.form} />
      <ButtonRow>
        <Button
          label={t('templates.skip')}
          look="outlined"
          tone="text"
          disabled={busy}
          onPress={() => run(skipOccurrence(id, nextDue), 'skipped')}
          testID={`skip-${id}`}
        />
        <Button
          label={t('templates.confirm')}
          disabled={busy}
          onPress={() => run(confirmOccurrence(id, nextDue), 'confirmed')}
          testID={`confirm-${id}`}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.s, padding: SPACE.m } });
