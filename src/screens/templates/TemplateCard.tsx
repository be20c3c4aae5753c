import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { Template } from '../../ledger/records';
import { occurrenceOf } from '../../ledger/templates/occurrence';
import { awaitsConfirmation, isPaused } from '../../ledger/templates/posting';
import { countDue, hasEnded } from '../../ledger/templates/schedule';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { RADIUS } from '../../styles/tokens';
import { CardFace } from '../operations/CardFace';
import { selectCardFacts, spokenFacts, type CardFacts } from '../operations/cardFacts';
import { DueButtons } from './DueButtons';
import { editTemplate } from './openTemplate';

/** A template, drawn as the operation that it will post next. */
export function TemplateCard({ template }: { template: Template }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const paused = useLedger((ledger) => isPaused(ledger, template));
  const waiting = useLedger((ledger) => awaitsConfirmation(ledger, template, today));
  const next = useLedger(selectCardFacts)({ ...occurrenceOf(template, template.nextDue), templateId: undefined });
  const facts: CardFacts = {
    ...next,
    marks: [
      ...next.marks,
      { icon: 'repeat', label: t(`templates.frequencies.${template.frequency}`) },
      ...(template.autoPost ? [{ icon: 'checkmark-done', label: t('templates.automatic') } as const] : []),
    ],
  };
  const stopped = hasEnded(template) ? t('templates.ended') : paused && t('templates.paused');
  const status = stopped || t(waiting ? 'templates.dueOn' : 'templates.nextDue', { date: showDay(template.nextDue) });
  const behind = waiting ? countDue(template, today) - 1 : 0;
  const more = behind > 0 && t('templates.moreDue', { count: behind });
  return (
    <View style={styles.card}>
      <Touch
        label={[...spokenFacts(facts), status, more]}
        onPress={() => editTemplate(template)}
        testID={`template-${template.id}`}
      >
        <CardFace facts={facts}>
          <Words variant={waiting ? 'labelStrong' : 'label'} tone={waiting ? 'accent' : stopped ? 'muted' : 'text'}>
            {status}
          </Words>
          {more && (
            <Words variant="caption" tone="muted">
              {more}
            </Words>
          )}
        </CardFace>
      </Touch>
      {waiting && <DueButtons template={template} />}
    </View>
  );
}

const useStyles = themed((colors) => ({ card: { borderRadius: RADIUS.card, backgroundColor: colors.card } }));
