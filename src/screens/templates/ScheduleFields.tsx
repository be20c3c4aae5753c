import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/form/FieldError';
import { Segments } from '../../components/form/Segments';
import { Toggle } from '../../components/form/Toggle';
import { IconButton } from '../../components/IconButton';
import type { Form } from '../../hooks/useForm';
import type { Entry } from '../../ledger/entry/entry';
import { FREQUENCIES } from '../../ledger/records';
import type { ScheduleInput } from '../../ledger/templates/editing';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { DayChip } from '../editor/DayChip';

export function ScheduleFields({
  form: { values, errors, bind, change },
}: {
  form: Form<Entry & ScheduleInput>;
}): ReactNode {
  const { startDate, endDate } = values;
  return (
    <View>
      <Segments
        label={t('templates.frequency')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`templates.frequencies.${value}`) }))}
        {...bind('frequency')}
        testID="frequency"
      />
      <View style={styles.dates}>
        <DayChip
          label={t('templates.startDate')}
          text={t('templates.from', { date: showDay(startDate) })}
          value={startDate}
          // Naming the end too clears its error, which is about the pair.
          onChange={(day) => change({ startDate: day, endDate })}
          testID="start-date"
        />
        <View style={styles.end}>
          <DayChip
            label={t('templates.endDate')}
            text={endDate ? t('templates.until', { date: showDay(endDate) }) : t('templates.noEnd')}
            value={endDate}
            onChange={(day) => change({ endDate: day })}
            testID="end-date"
          />
          {endDate !== '' && (
            <IconButton
              icon="close-circle"
              tone="muted"
              label={t('templates.removeEnd')}
              onPress={() => change({ endDate: '' })}
              testID="remove-end"
            />
          )}
        </View>
      </View>
      <FieldError text={errors.startDate ?? errors.endDate} />
      <Toggle label={t('templates.autoPost')} {...bind('autoPost')} testID="auto-post" />
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s, marginTop: SPACE.xs },
  end: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
