// The form for one dated rate: a new one, a correction, or each of several that are missing.
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DayField } from '../../components/form/DayField';
import { askToDiscard, FormSheet } from '../../components/form/FormSheet';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { rateFor, selectRateBook, type RateBook } from '../../ledger/conversion';
import { quoteOf } from '../../ledger/impliedRate';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { asTyped } from '../../ledger/money/parse';
import { currentRateDay, type RateInput } from '../../ledger/rates';
import type { Rate } from '../../ledger/records';
import { currentLedger, device } from '../../services/store';
import { t } from '../../services/texts';
import { enterRate } from './enterRate';
import { quoteText } from './quoteText';
import { RateField } from './RateField';

interface Props {
  code: CurrencyCode;
  /** The rate to correct. */
  rate?: Rate;
  /** Its place among several forms in a row. */
  step?: { position: number; total: number };
  /** With `true` after a save or a skip. */
  close: Close<true>;
}

/** Adds a rate for the currency, or corrects one. */
export async function openRateForm(code: CurrencyCode, rate?: Rate): Promise<void> {
  await present<true>((close) => <RateForm code={code} rate={rate} close={close} />);
}

/** One form after another, until the user cancels. */
export async function askForRates(codes: readonly CurrencyCode[]): Promise<void> {
  for (const [at, code] of codes.entries()) {
    const step = codes.length > 1 ? { position: at + 1, total: codes.length } : undefined;
    if (!(await present<true>((close) => <RateForm code={code} step={step} close={close} />))) return;
  }
}

function dateHint(book: RateBook, { id, currencyCode, date }: RateInput): string | undefined {
  const others = book.history.get(currencyCode)?.filter((rate) => rate.id !== id && rate.date >= date) ?? [];
  const sameDay = others.find((rate) => rate.date === date);
  if (sameDay) return id ? undefined : t('currencies.replaces', { quote: quoteText(quoteOf(sameDay)) });
  return others.length > 0 ? t('currencies.pastRate') : undefined;
}

function RateForm({ code, rate, step, close }: Props): ReactNode {
  // As it stood at opening, so that a sync cannot change what a typed number means.
  const [book] = useState(() => selectRateBook(currentLedger()));
  const latest = rateFor(book, code);
  const today = useToday();
  const form = useForm({
    id: rate?.id,
    currencyCode: code,
    baseCode: book.referenceCode,
    rate: asTyped(rate?.value ?? '', device.decimalMark),
    inverted: (rate ?? latest)?.inverted ?? false,
    date: rate?.date ?? currentRateDay(book, code, today),
  });
  const skip = async (): Promise<void> => {
    if (!form.values.rate || (await askToDiscard())) close(true);
  };
  return (
    <FormSheet
      title={t(step ? 'currencies.stepTitle' : rate ? 'currencies.correctTitle' : 'currencies.rateTitle', {
        code,
        ...step,
      })}
      form={form}
      actions={step && <Button label={t('currencies.skip')} look="plain" onPress={skip} testID="skip-rate" />}
      onClose={close}
      onSave={(input) => enterRate(input).then(() => close(true))}
    >
      <RateField
        code={code}
        base={book.referenceCode}
        rate={form.bind('rate')}
        inverted={form.bind('inverted')}
        hint={latest ? t('currencies.latest', { quote: quoteText(quoteOf(latest)) }) : t('currencies.eitherWay')}
        autoFocus={!rate}
      />
      <DayField
        label={t('currencies.validFrom')}
        hint={dateHint(book, form.values)}
        {...form.bind('date')}
        testID="rate-date"
      />
    </FormSheet>
  );
}
