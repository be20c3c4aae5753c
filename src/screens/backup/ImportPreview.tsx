import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FactLine } from '../../components/FactLine';
import { Toggle } from '../../components/form/Toggle';
import { Notice } from '../../components/Notice';
import { reportingFailure } from '../../components/overlay/ask';
import { Sheet } from '../../components/overlay/Sheet';
import type { Close } from '../../components/overlay/stack';
import type { ImportChoices, ImportPlan } from '../../ledger/csv/import';
import { showDay, showNumber } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { ImportedAccounts } from './ImportedAccounts';
import { ImportedCategories } from './ImportedCategories';

interface Props {
  first: ImportPlan;
  /** An earlier preview was confirmed, but the ledger had moved on. */
  again: boolean;
  replan: (choices: ImportChoices) => Promise<ImportPlan>;
  close: Close<ImportPlan>;
}

/** What an import would do. It closes with the plan that the user has seen and confirmed. */
export function ImportPreview({ first, again, replan, close }: Props): ReactNode {
  const [plan, setPlan] = useState(first);
  const { choices, change, period, present, lookalikes, impliedRefunds, ignoredColumns } = plan;
  const choose = (edits: Partial<ImportChoices>): void =>
    void reportingFailure(() => replan({ ...choices, ...edits }).then(setPlan));
  const adds = change.operations.length > 0;
  return (
    <Sheet
      title={t(adds ? 'csv.preview.title' : 'csv.preview.nothingTitle')}
      onClose={close}
      footer={
        <ButtonRow>
          {adds && <Button label={t('common.cancel')} look="outlined" tone="text" onPress={close} testID="cancel" />}
          <Button
            label={t(adds ? 'csv.preview.confirm' : 'common.done')}
            onPress={() => close(adds ? plan : undefined)}
            testID="confirm"
          />
        </ButtonRow>
      }
    >
      {again && <Notice tone="warning" text={t('csv.preview.stale')} />}
      <View style={styles.facts}>
        <FactLine label={t('csv.preview.added')} figure={showNumber(change.operations.length)} testID="import-added" />
        <FactLine label={t('csv.preview.present')} figure={showNumber(present)} testID="import-present" />
        {!!period.from && <FactLine label={t('csv.preview.first')} figure={showDay(period.from)} />}
        {!!period.to && <FactLine label={t('csv.preview.last')} figure={showDay(period.to)} />}
      </View>
      {ignoredColumns.length > 0 && (
        <Notice tone="warning" text={t('csv.preview.ignored', { names: ignoredColumns.join(', ') })} />
      )}
      {lookalikes > 0 && (
        <Toggle
          label={t('csv.preview.addLookalikes')}
          hint={t('csv.preview.lookalikes', { count: lookalikes })}
          value={choices.addLookalikes}
          onChange={(addLookalikes) => choose({ addLookalikes })}
          testID="import-lookalikes"
        />
      )}
      {impliedRefunds > 0 && (
        <Toggle
          label={t('csv.preview.impliesRefunds')}
          hint={t('csv.preview.impliedRefunds', { count: impliedRefunds })}
          value={choices.impliesRefunds}
          onChange={(impliesRefunds) => choose({ impliesRefunds })}
          testID="import-refunds"
        />
      )}
      {adds && <ImportedAccounts plan={plan} />}
      <ImportedCategories plan={plan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACE.s } });
