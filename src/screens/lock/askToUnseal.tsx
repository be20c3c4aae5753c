// Asks for the forgotten password that an automatic backup was sealed with.
import { reportingFailure } from '../../components/overlay/ask';
import { present } from '../../components/overlay/stack';
import { refuse } from '../../ledger/refusal';
import { checkPassword } from '../../services/lock/attempts';
import type { Seal } from '../../services/lock/record';
import { PasswordPrompt } from './PasswordPrompt';

export function askToUnseal(seal: Seal): Promise<true | undefined> {
  return reportingFailure(() => {
    const credential = seal.password ?? refuse('lock.sealedForGood');
    return present<true>((close) => (
      <PasswordPrompt
        purpose="unseal"
        credential={credential}
        onEnter={(typed) => checkPassword(credential, typed)}
        close={close}
      />
    ));
  });
}
