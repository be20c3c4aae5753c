import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/form/FieldError';
import type { FieldBinding } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { shiftDay, type Day } from '../../ledger/days';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { DayChip } from './DayChip';

/** Today and yesterday in one tap, and the date picker for any other day. */
export function DayLine({ value, onChange, error }: FieldBinding<Day>): ReactNode {
  const today = useToday();
  const yesterday = shiftDay(today, -1);
  const other = value !== today && value !== yesterday;
  return (
    <View style={styles.line}>
      <Chip
        role="radio"
        label={t('common.today')}
        chosen={value === today}
        onPress={() => onChange(today)}
        testID="date-today"
      />
      <Chip
        role="radio"
        label={t('common.yesterday')}
        chosen={value === yesterday}
        onPress={() => onChange(yesterday)}
        testID="date-yesterday"
      />
      <DayChip
        label={t('common.date')}
        text={other ? showDay(value) : t('editor.otherDay')}
        chosen={other}
        value={value}
        onChange={onChange}
        testID="date"
      />
      <FieldError text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s, marginVertical: -SPACE.xs },
});
