import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { present } from '../../components/overlay/stack';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import type { Scope } from '../../ledger/reports/scope';
import { t } from '../../services/texts';
import { tint } from '../../styles/colors';
import { RADIUS, SPACE } from '../../styles/tokens';
import { FittedFigure } from '../accounts/FittedFigure';
import { PeriodSheet } from '../filter/PeriodSheet';
import { periodText } from '../filter/periodText';
import { useRoom } from './useRoom';

interface Figure {
  readonly id: string;
  readonly icon: IconName;
  readonly label: string;
  readonly text: string;
}

interface Props {
  scope: Scope;
  figures: readonly [Figure, Figure];
  footnote: string;
}

const MARGINS = 2 * (SPACE.l + SPACE.xl);

/** A report's two headline figures and its period. Long figures stand one above the other. */
export function FiguresCard({ scope, figures, footnote }: Props): ReactNode {
  const styles = useStyles();
  const { room, widthOf } = useRoom(MARGINS + 2 * SPACE.s, 'figureLarge');
  const abreast = 2 * widthOf(figures.map(({ text }) => text)) <= room;
  const period = periodText(scope.filter, scope.today);
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Words variant="title" tone="onFill" role="heading">
          {t('reports.totals')}
        </Words>
        <Touch
          label={period}
          onPress={() => present((close) => <PeriodSheet close={close} />)}
          testID="report-period"
          style={styles.period}
        >
          <Words variant="label" tone="onFill" style={styles.periodText}>
            {period}
          </Words>
          <Icon name="chevron-down" size={16} tone="onFill" />
        </Touch>
      </View>
      <View style={[styles.figures, abreast && styles.abreast]}>
        {figures.map(({ id, icon, label, text }, at) => (
          <Fragment key={id}>
            {at > 0 && <View style={styles.rule} />}
            <View accessible style={[styles.figure, abreast && styles.half]}>
              <Icon name={icon} tone="onFill" />
              <Words variant="label" tone="onFill" centred>
                {label}
              </Words>
              <FittedFigure variant="figureLarge" tone="onFill" beside={MARGINS} testID={`report-${id}`}>
                {text}
              </FittedFigure>
            </View>
          </Fragment>
        ))}
      </View>
      <Words variant="labelStrong" tone="onFill" centred testID="report-footnote">
        {footnote}
      </Words>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.m,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.l,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.accent,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.s },
  period: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.field,
    backgroundColor: tint(colors.text),
  },
  periodText: { flexShrink: 1 },
  figures: { gap: SPACE.s },
  abreast: { flexDirection: 'row' },
  figure: { alignItems: 'center', gap: 2 },
  half: { flex: 1 },
  rule: { minWidth: 1, minHeight: 1, backgroundColor: colors.onFill, opacity: 0.3 },
}));
