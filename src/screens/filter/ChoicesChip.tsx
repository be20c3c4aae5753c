import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { present } from '../../components/overlay/stack';
import { useLedger } from '../../hooks/useLedger';
import { t } from '../../services/texts';
import { SELECT_CHOICES, type ListPart } from './choices';
import { ChoicesSheet } from './ChoicesSheet';

const NOUNS = { accountIds: 'account', categoryIds: 'category', currencyCodes: 'currency' } as const;

/** Names the one chosen account, category or currency, or counts several, and opens their sheet. */
export function ChoicesChip({ part, chosen }: { part: ListPart; chosen: readonly string[] }): ReactNode {
  const choices = useLedger(SELECT_CHOICES[part]);
  const count = chosen.length;
  const only = count === 1 ? choices.find(({ value }) => value === chosen[0]) : undefined;
  return (
    <Chip
      label={only?.label ?? (count > 0 ? t(`operations.filter.${part}.chosen`, { count }) : t(`common.${NOUNS[part]}`))}
      chosen={count > 0}
      onPress={() => void present((close) => <ChoicesSheet part={part} close={close} />)}
      testID={`filter-${NOUNS[part]}`}
    />
  );
}
