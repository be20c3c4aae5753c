import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FactLine } from '../../components/FactLine';
import { Group } from '../../components/Group';
import { Words } from '../../components/Words';
import type { FieldBinding } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import type { Period } from '../../ledger/filter/filter';
import { presetOf, PRESETS, type Preset } from '../../ledger/filter/periods';
import { consumptionOf, type ListedReading } from '../../ledger/utilities/readingList';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { showQuantity } from './figures';
import { PeriodFields } from './PeriodFields';

const OFFERED: readonly Preset[] = ['always', 'thisMonth', 'thisYear'];

type Props = FieldBinding<Period> & { listed: readonly ListedReading[] };

/** The period of the list, and what each meter's readings in it add up to. */
export function ReadingsHead({ value, onChange, listed }: Props): ReactNode {
  const today = useToday();
  return (
    <Group>
      <View style={styles.part}>
        <View role="radiogroup" aria-label={t('common.date')} style={styles.chips}>
          {OFFERED.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`operations.filter.presets.${name}`)}
              chosen={name === presetOf(value, today)}
              onPress={() => onChange(PRESETS[name](today))}
              testID={`period-${name}`}
            />
          ))}
        </View>
        <PeriodFields value={value} onChange={onChange} />
      </View>
      {listed.length > 0 && (
        <View style={styles.part}>
          <Words variant="labelStrong" role="heading">
            {t('utilities.reading.consumption')}
          </Words>
          {consumptionOf(listed).map(({ meter, used }) => (
            <FactLine
              key={meter.id}
              label={meter.name}
              figure={showQuantity(used, meter.unit)}
              testID={`period-used-${meter.id}`}
            />
          ))}
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
