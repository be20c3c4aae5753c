// How many templates wait for the user to confirm or skip.
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { awaitsConfirmation } from '../../ledger/templates/posting';

export function useWaitingCount(): number {
  const today = useToday();
  return useLedger((ledger) => ledger.templates.filter((each) => awaitsConfirmation(ledger, each, today)).length);
}
