import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { t } from '../../services/texts';

/** Ends the sheet of one part of the filter. */
export function PartFooter({ onClear, close }: { onClear: () => void; close: () => void }): ReactNode {
  const clear = (): void => {
    onClear();
    close();
  };
  return (
    <ButtonRow>
      <Button
        label={t('operations.filter.clear')}
        look="outlined"
        tone="text"
        onPress={clear}
        testID="filter-clear-part"
      />
      <Button label={t('common.done')} onPress={close} testID="filter-done" />
    </ButtonRow>
  );
}
