// Asks for the rates again before the reference currency changes.
import { useState, type ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { Notice } from '../../components/Notice';
import { present, type Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { Words } from '../../components/Words';
import { useForm } from '../../hooks/useForm';
import { crossingTo, offeredRate, staleCodes, type Crossing, type RateValue } from '../../ledger/crossRates';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { asTyped } from '../../ledger/money/parse';
import {
  changeReference,
  checkReferenceRates,
  isRateRequired,
  readTypedRate,
  type TypedRate,
} from '../../ledger/referenceChange';
import { attempt } from '../../ledger/refusal';
import { currentLedger, device, store } from '../../services/store';
import { t } from '../../services/texts';
import { askIfOverTenfold } from './enterRate';
import { RateField } from './RateField';
import { TotalPreview } from './TotalPreview';

/** Resolves with whether the currency became the reference. */
export async function openReferenceForm(code: CurrencyCode): Promise<boolean> {
  const crossing = crossingTo(currentLedger(), code);
  return (await present<true>((close) => <ReferenceForm crossing={crossing} close={close} />)) ?? false;
}

function ReferenceForm({ crossing, close }: { crossing: Crossing; close: Close<true> }): ReactNode {
  const { codes } = crossing;
  const from = crossing.present.referenceCode;
  const to = crossing.earlier.referenceCode;
  const mark = device.decimalMark;
  // A field holds nothing until it is typed over. Until then it shows the offer, which follows the first field.
  const form = useForm<Record<CurrencyCode, string | undefined>>(() =>
    Object.fromEntries(codes.map((code) => [code, undefined])),
  );
  const [directions, setDirections] = useState<Record<CurrencyCode, boolean>>({});
  const direct = (code: CurrencyCode, inverted: boolean): void =>
    setDirections((rest) => ({ ...rest, [code]: inverted }));

  const shown = (code: CurrencyCode, link?: RateValue): TypedRate => {
    const offer = form.values[code] === undefined && offeredRate(crossing, code, link);
    if (offer) return { rate: asTyped(offer.value, mark), inverted: offer.inverted };
    return { rate: form.values[code] ?? '', inverted: directions[code] ?? false };
  };
  const link = attempt(() => readTypedRate(shown(from), mark));
  const input = { from, to, rates: Object.fromEntries(codes.map((code) => [code, shown(code, link)])) };
  const stale = staleCodes(crossing);

  const save = async (): Promise<void> => {
    for (const [currencyCode, typed] of Object.entries(checkReferenceRates(crossing, input, mark))) {
      const pair = { currencyCode, baseCode: to };
      const offer = offeredRate(crossing, currencyCode, link);
      if (typed && offer) await askIfOverTenfold({ ...pair, ...offer }, { ...pair, ...typed });
    }
    offerUndo(await store.run(changeReference(input)), t('currencies.referenceChanged', { code: to }));
    close(true);
  };

  return (
    <FormSheet
      title={t('currencies.referenceTitle', { code: to })}
      saveLabel={t('currencies.switchTo', { code: to })}
      form={form}
      onClose={close}
      onSave={save}
    >
      <Words variant="label" tone="muted">
        {t(offeredRate(crossing, from) ? 'currencies.checkRates' : 'currencies.linkNeeded', { from, to })}
      </Words>
      {stale.length > 0 && <Notice tone="warning" text={t('currencies.staleOffer', { codes: stale.join(', '), to })} />}
      <TotalPreview input={input} />
      {Object.entries(input.rates).map(([code, { rate, inverted }]) => (
        <RateField
          key={code}
          code={code}
          base={to}
          rate={{
            value: rate,
            error: form.errors[code],
            onChange: (text) => {
              direct(code, inverted);
              form.change({ [code]: text });
            },
          }}
          inverted={{ value: inverted, onChange: (turned) => direct(code, turned) }}
          hint={isRateRequired(crossing, code, link) ? undefined : t('currencies.noRateHint', { code })}
          testID={`rate-${code}`}
        />
      ))}
    </FormSheet>
  );
}
