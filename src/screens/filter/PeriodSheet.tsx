import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DayField } from '../../components/form/DayField';
import { Sheet } from '../../components/overlay/Sheet';
import { changeFilter, useFilter } from '../../hooks/useFilter';
import { useToday } from '../../hooks/useToday';
import type { Day } from '../../ledger/days';
import type { Period } from '../../ledger/filter/filter';
import { isReversed, PRESET_NAMES, presetOf, PRESETS } from '../../ledger/filter/periods';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { PartFooter } from './PartFooter';

const ENDS = ['from', 'to'] as const;

/** The filter's dates: a preset, or either end by itself. Ends that cross wait here, unapplied, until one is put right. */
export function PeriodSheet({ close }: { close: () => void }): ReactNode {
  const filter = useFilter();
  const today = useToday();
  const chosen = presetOf(filter, today);
  const [reversed, setReversed] = useState<{ period: Period; end: keyof Period }>();
  const shown = reversed?.period ?? filter;
  const moveEnd = (end: keyof Period, day: Day): void => {
    const period = { from: shown.from, to: shown.to, [end]: day };
    setReversed(isReversed(period) ? { period, end } : undefined);
    if (!isReversed(period)) changeFilter(period);
  };
  return (
    <Sheet
      title={t('common.date')}
      onClose={close}
      footer={<PartFooter onClear={() => changeFilter(PRESETS.always())} close={close} unfinished={!!reversed} />}
    >
      <View role="radiogroup" aria-label={t('common.date')} style={styles.presets}>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`operations.filter.presets.${name}`)}
            chosen={name === chosen}
            onPress={() => {
              changeFilter(PRESETS[name](today));
              close();
            }}
            testID={`filter-preset-${name}`}
          />
        ))}
      </View>
      {ENDS.map((end) => (
        <DayField
          key={end}
          label={t(`operations.filter.${end}`)}
          value={shown[end] ?? ''}
          error={reversed?.end === end ? t(`reports.reversed.${end}`) : undefined}
          onChange={(day) => moveEnd(end, day)}
          testID={`filter-${end}`}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s } });
