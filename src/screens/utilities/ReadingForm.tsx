import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactLine } from '../../components/FactLine';
import { DayField } from '../../components/form/DayField';
import { FormSheet } from '../../components/form/FormSheet';
import { Toggle } from '../../components/form/Toggle';
import { Notice } from '../../components/Notice';
import { askToConfirm } from '../../components/overlay/ask';
import { present, type Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { todayOn } from '../../ledger/command';
import type { DecimalText } from '../../ledger/money/fraction';
import { asTyped } from '../../ledger/money/parse';
import type { Meter, Reading } from '../../ledger/records';
import { attempt, Refusal } from '../../ledger/refusal';
import { intervalBetween } from '../../ledger/utilities/consumption';
import { deleteReading, neighboursOf, saveReading, type ReadingInput } from '../../ledger/utilities/readings';
import { showDay } from '../../services/locale';
import { device, store } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { DecimalField } from './DecimalField';
import { DeleteButton } from './DeleteButton';
import { showQuantity } from './figures';

interface Props {
  meter: Meter;
  reading?: Reading;
  close: Close;
}

export function openReadingForm(meter: Meter, reading?: Reading): void {
  void present((close) => <ReadingForm meter={meter} reading={reading} close={close} />);
}

function askIfReplaced(previous: string): Promise<boolean> {
  return askToConfirm({
    title: t('utilities.reading.askReplaced'),
    body: t('utilities.reading.askReplacedBody', { previous }),
    confirmLabel: t('utilities.reading.yesReplaced'),
    cancelLabel: t('utilities.reading.notReplaced'),
  });
}

function ReadingForm({ meter, reading, close }: Props): ReactNode {
  const ledger = useLedger((whole) => whole);
  const form = useForm<ReadingInput>(() => ({
    id: reading?.id,
    meterId: meter.id,
    date: reading?.date ?? todayOn(device),
    value: asTyped(reading?.value ?? '', device.decimalMark),
    replaced: reading?.replaced ?? false,
    oldFinalValue: asTyped(reading?.oldFinalValue ?? '', device.decimalMark),
    newStartValue: asTyped(reading?.newStartValue ?? '', device.decimalMark),
  }));
  const { values } = form;
  const show = (value: DecimalText): string => showQuantity(value, meter.unit);
  const { previous } = neighboursOf(ledger, values);
  const typed = attempt(() => saveReading(values)(ledger, device).readings?.[0]);
  // The value's error depends on these fields, so it clears with them.
  const changeTerms = (edits: Partial<ReadingInput>): void => form.change({ ...edits, value: values.value });

  const save = async (input: ReadingInput): Promise<void> => {
    const receipt = await store.run(saveReading(input)).catch(async (error: unknown) => {
      const low = error instanceof Refusal && error.problems.some(({ text }) => text === 'utilities.reading.tooLow');
      if (!low || !previous || !(await askIfReplaced(show(previous.value)))) throw error;
      return store.run(saveReading({ ...input, replaced: true, oldFinalValue: '', newStartValue: '' }));
    });
    close();
    offerUndo(receipt, t('utilities.reading.saved'));
  };

  return (
    <FormSheet
      title={meter.name}
      actions={
        reading && (
          <DeleteButton command={deleteReading(reading)} doneText={t('utilities.reading.deleted')} onDeleted={close} />
        )
      }
      form={form}
      onClose={close}
      onSave={save}
    >
      <DecimalField
        label={t('utilities.reading.value', { unit: t(`utilities.units.${meter.unit}`) })}
        autoFocus={!reading}
        show={show}
        {...form.bind('value')}
        testID="reading-value"
      />
      {previous ? (
        <View style={styles.facts}>
          <FactLine
            label={t('utilities.reading.previous', { date: showDay(previous.date) })}
            figure={show(previous.value)}
            testID="reading-previous"
          />
          <FactLine
            label={t('utilities.reading.consumption')}
            figure={typed ? show(intervalBetween(previous, typed).used) : '–'}
            tone="accent"
            testID="reading-consumption"
          />
        </View>
      ) : (
        <Notice text={t('utilities.reading.firstHint')} />
      )}
      <DayField
        label={t('common.date')}
        {...form.bind('date')}
        onChange={(date) => changeTerms({ date })}
        testID="reading-date"
      />
      {previous && (
        <Toggle
          label={t('utilities.reading.replaced')}
          value={values.replaced}
          onChange={(replaced) => changeTerms({ replaced })}
          testID="reading-replaced"
        />
      )}
      {previous && values.replaced && (
        <>
          <DecimalField
            label={t('utilities.reading.oldFinal')}
            hint={t('utilities.reading.oldFinalHint')}
            show={show}
            {...form.bind('oldFinalValue')}
            testID="reading-old-final"
          />
          <DecimalField
            label={t('utilities.reading.newStart')}
            hint={t('utilities.reading.newStartHint')}
            show={show}
            {...form.bind('newStartValue')}
            onChange={(newStartValue) => changeTerms({ newStartValue })}
            testID="reading-new-start"
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACE.xs } });
