// The one way in which a rate becomes text.
import type { Quote } from '../../ledger/impliedRate';
import { showNumber } from '../../services/locale';
import { t } from '../../services/texts';

export function quoteText({ unit, value, worth }: Quote): string {
  return t('currencies.quote', { unit, value: showNumber(value), worth });
}
