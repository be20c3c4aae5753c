// Work done ahead, once the pages have loaded, so that the first search or report is as quick as the second.
import { netsOfPage } from '../balanceHistory';
import { foldedNotes } from '../filter/search';
import { pageAdder } from '../filter/sums';
import type { Ledger, OperationPage } from '../ledger';
import type { Pace } from '../pace';

/** Fills the caches of one of the ledger's pages. For a page that is warm it costs only the look-ups. */
function warmPage(ledger: Ledger, page: OperationPage): void {
  foldedNotes(page);
  netsOfPage(page);
  for (const grouping of ['nothing', 'month', 'category'] as const) pageAdder(grouping, ledger, 'current')(page);
}

export async function warmLedger(ledger: Ledger, pace: Pace): Promise<void> {
  const { pages } = ledger.operations;
  for (const [at, page] of pages.entries()) {
    await pace(at / pages.length);
    warmPage(ledger, page);
  }
}
