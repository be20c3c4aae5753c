import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { askForCurrency } from '../../components/form/CurrencyField';
import { Segments } from '../../components/form/Segments';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Words } from '../../components/Words';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useLedger } from '../../hooks/useLedger';
import { askedAmounts, asShown, choosePriceCurrency, chooseType, type AskedAmount } from '../../ledger/entry/entry';
import { recentlyLogged } from '../../ledger/entry/habits';
import { impliedQuote } from '../../ledger/impliedRate';
import { OPERATION_TYPES, type OperationType } from '../../ledger/records';
import { device } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { quoteText } from '../currencies/quoteText';
import { AccountLine } from './AccountLine';
import { AmountLine } from './AmountLine';
import { CategoryTiles } from './CategoryTiles';
import type { EntryForm } from './entryForm';
import { Keypad } from './Keypad';
import { NoteLine } from './NoteLine';
import { useAmountKeys } from './useAmountKeys';

interface Props {
  title: string;
  /** An operation's editor has no room for its title, which then only labels the sheet. */
  showsTitle?: boolean;
  form: EntryForm;
  /** Lines beneath the amounts. */
  remarks?: readonly string[];
  /** The fields that say when: an operation's date, a template's schedule. */
  when: ReactNode;
  /** Stands in place of the categories, for an entry that can have none and cannot be a transfer. */
  uncategorisable?: ReactNode;
  /** Further chips beneath the note. */
  chips?: ReactNode;
  onSave: () => void;
  onSaveAndNext?: () => void;
  onClose: () => void;
}

const TONES = { expense: 'accent', income: 'income', transfer: 'transfer' } as const;

/** The fields and keypad that operations and templates share. */
export function EntrySheet({
  title,
  showsTitle,
  form,
  remarks = [],
  when,
  uncategorisable,
  chips,
  onSave,
  onSaveAndNext,
  onClose,
}: Props): ReactNode {
  const { values, errors, change } = form;
  const ledger = useLedger((whole) => whole);
  // Read once, so that the categories keep their places while the editor is open.
  const [recent] = useState(() => recentlyLogged(ledger));
  const amounts = askedAmounts(values, ledger, device.decimalMark);
  const keys = useAmountKeys(form, amounts);
  const typingText = useKeyboardOpen();
  const tone = TONES[values.type];

  const [first, second] = amounts;
  const quote = first.money && second?.money && impliedQuote(first.money, second.money);
  const labelOf = ({ field }: AskedAmount): string =>
    t(`editor.amounts.${field !== 'amount' || !second ? field : values.type === 'transfer' ? 'sent' : 'charged'}`);
  const types = OPERATION_TYPES.filter((type) => !uncategorisable || type !== 'transfer').map((value) => ({
    value,
    label: t(value === 'income' && values.refund ? 'editor.refund' : `common.types.${value}`),
  }));
  const setType = (type: OperationType): void =>
    change({ amount: asShown(values, ledger, device.decimalMark).amount, ...chooseType(values, type, ledger, recent) });
  const setPriceCurrency = async (): Promise<void> => {
    const code = await askForCurrency(t('editor.priceCurrency'), first.code);
    if (code) change(choosePriceCurrency(values, code, ledger));
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        <Segments
          label={t('editor.type')}
          options={types}
          value={values.type}
          onChange={setType}
          tone={tone}
          testID="type"
        />
      }
      footer={
        <>
          {errors.form !== undefined && <Notice tone="danger" text={errors.form} />}
          {typingText ? (
            <Button label={t('common.save')} tone={tone} disabled={form.busy} onPress={onSave} testID="save" />
          ) : (
            <Keypad tone={tone} busy={form.busy} onKey={keys.press} onSave={onSave} onSaveAndNext={onSaveAndNext} />
          )}
        </>
      }
    >
      <View style={styles.fields}>
        {showsTitle && (
          <Words variant="bodyStrong" role="heading">
            {title}
          </Words>
        )}
        <View style={styles.amounts}>
          {amounts.map((asked) => (
            <AmountLine
              key={asked.field}
              asked={asked}
              label={labelOf(asked)}
              tone={tone}
              active={asked.field === keys.active}
              alone={!second}
              error={errors[asked.field]}
              onFocus={() => {
                keys.focus(asked.field);
                // Android leaves the note's keyboard up, which would hide the keypad.
                if (typingText) Keyboard.dismiss();
              }}
              onChange={(text) => keys.type(asked.field, text)}
              onSubmit={onSave}
            />
          ))}
          <Words variant="caption" tone="muted" testID="editor-remarks" style={styles.remarks}>
            {[...(quote && second?.field !== 'fee' ? [quoteText(quote)] : []), ...remarks].join('\n') || ' '}
          </Words>
        </View>
        <AccountLine form={form} />
        {when}
        {values.type !== 'transfer' &&
          (uncategorisable || (
            <CategoryTiles form={form} kind={values.refund ? 'expense' : values.type} recent={recent} />
          ))}
        <NoteLine form={form}>
          {chips}
          {values.type !== 'transfer' && (
            <Chip
              icon="globe-outline"
              label={t('editor.otherCurrency')}
              onPress={setPriceCurrency}
              testID="other-currency"
            />
          )}
        </NoteLine>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.s, marginBottom: -SPACE.s },
  amounts: { gap: SPACE.xs },
  remarks: { textAlign: 'right' },
});
