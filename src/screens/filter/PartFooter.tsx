import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { t } from '../../services/texts';

interface Props {
  onClear: () => void;
  close: () => void;
  /** What the sheet shows cannot be applied yet. */
  unfinished?: boolean;
}

/** Ends the sheet of one part of the filter. */
export function PartFooter({ onClear, close, unfinished }: Props): ReactNode {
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
      <Button label={t('common.done')} onPress={close} disabled={unfinished} testID="filter-done" />
    </ButtonRow>
  );
}
