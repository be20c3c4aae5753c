// Fills every page's caches in the background, so that the first search or report is as quick as the second.
import type { Ledger } from '../ledger';
import type { Pace } from '../pace';
import { warmPage } from './warmPage';

export async function warmLedger(ledger: Ledger, pace: Pace): Promise<void> {
  const { pages } = ledger.operations;
  for (const [at, page] of pages.entries()) {
    await pace(at / pages.length);
    warmPage(ledger, page);
  }
}
