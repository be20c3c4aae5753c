// Saves a rate for a screen: it asks first about a more than tenfold change, and offers Undo afterwards.
import { askToConfirm } from '../../components/overlay/ask';
import { offerUndo } from '../../components/overlay/undoable';
import { rateFor, selectRateBook, worthOf } from '../../ledger/conversion';
import { quoteOf, type RateTerms } from '../../ledger/impliedRate';
import { Cancelled } from '../../ledger/pace';
import { checkRate, overTenfold, saveRate, type RateInput } from '../../ledger/rates';
import { currentLedger, device, store } from '../../services/store';
import { t } from '../../services/texts';
import { quoteText } from './quoteText';

/** Rejects with `Cancelled` where the change is more than tenfold and the user does not stand by it. */
export async function askIfOverTenfold(known: RateTerms | undefined, typed: RateTerms): Promise<void> {
  if (!known || !overTenfold(worthOf(known), worthOf(typed))) return;
  const meant = await askToConfirm({
    title: t('currencies.tenfoldTitle'),
    body: t('currencies.tenfoldBody', { known: quoteText(quoteOf(known)), typed: quoteText(quoteOf(typed)) }),
    confirmLabel: t('currencies.tenfoldConfirm'),
  });
  if (!meant) throw new Cancelled();
}

export async function enterRate(input: RateInput): Promise<void> {
  const rate = checkRate(input, currentLedger(), device);
  await askIfOverTenfold(rateFor(selectRateBook(currentLedger()), rate.currencyCode, rate.date), rate);
  offerUndo(await store.run(saveRate(input)), t('currencies.rateSaved', { quote: quoteText(quoteOf(rate)) }));
}
