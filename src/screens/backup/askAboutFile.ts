// Puts to the user what a CSV file leaves open.
import { askForCurrency } from '../../components/form/CurrencyField';
import { askToChoose } from '../../components/overlay/ask';
import type { Question } from '../../ledger/csv/questions';
import { asTyped } from '../../ledger/money/parse';
import { currencyName } from '../../services/currencyName';
import { numberStyle, showDay } from '../../services/locale';
import { t } from '../../services/texts';

/** Undefined where the user gives up the import. */
export async function askAboutFile(question: Question): Promise<string | undefined> {
  // As a spreadsheet shows it, without grouping.
  const row = 'row' in question ? String(question.row) : '';
  switch (question.about) {
    case 'dayOrder':
      return askToChoose(
        t('csv.ask.dayOrder', { row, cell: question.cell }),
        question.readings.map(([value, day]) => ({
          value,
          icon: 'calendar-outline',
          label: showDay(day),
          detail: t(`csv.ask.orders.${value}`),
        })),
      );
    case 'decimalMark':
      return askToChoose(
        t('csv.ask.decimalMark', { row, cell: question.cell }),
        question.readings.map(([value, number]) => ({
          value,
          icon: 'calculator-outline',
          label: asTyped(number, numberStyle.decimalMark),
          detail: t(question.cell.includes(value) ? 'csv.ask.marksDecimals' : 'csv.ask.marksThousands'),
        })),
      );
    case 'direction':
      return askToChoose(t('csv.ask.direction', { row }), [
        { value: 'expense', icon: 'remove', label: t('csv.ask.allExpenses') },
        { value: 'income', icon: 'add', label: t('csv.ask.allIncome') },
      ]);
    case 'refundSign':
      return askToChoose(t('csv.ask.refundSign', { row }), [
        { value: 'none', icon: 'cart-outline', label: t('csv.ask.allExpenses') },
        { value: 'negative', icon: 'remove', label: t('csv.ask.negativeRefunds') },
        { value: 'positive', icon: 'add', label: t('csv.ask.positiveRefunds') },
      ]);
    case 'account': {
      const { subject: code, among } = question;
      const name = t('csv.ask.newAccountName');
      if (among.length === 0) return name;
      return askToChoose(code ? t('csv.ask.accountIn', { code }) : t('csv.ask.account'), [
        ...among.map((account) => ({
          value: account.id,
          icon: 'wallet-outline' as const,
          label: account.name,
          detail: account.currencyCode,
        })),
        ...(among.some((account) => account.name === name)
          ? []
          : [{ value: name, icon: 'add' as const, label: t('csv.ask.newAccount', { name }) }]),
      ]);
    }
    case 'currency': {
      const title = t('csv.ask.currency', { name: question.subject });
      if (question.among.length === 0) return askForCurrency(title);
      return askToChoose(
        title,
        question.among.map((code) => ({
          value: code,
          icon: 'cash-outline',
          label: code,
          detail: currencyName(code),
        })),
      );
    }
  }
}
