import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { REPORT_KINDS, type ReportKind } from './reportView';

/** Text tabs that continue the top bar. */
export function ReportChooser({
  value,
  onChange,
}: {
  value: ReportKind;
  onChange: (kind: ReportKind) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {REPORT_KINDS.map((kind) => (
        <Touch
          key={kind}
          role="tab"
          label={t(`reports.${kind}.tab`)}
          aria-selected={kind === value}
          onPress={() => onChange(kind)}
          testID={`report-${kind}`}
          style={[styles.tab, kind === value && styles.chosen]}
        >
          <Words variant="labelStrong" tone={kind === value ? 'accent' : 'muted'} centred>
            {t(`reports.${kind}.tab`)}
          </Words>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
    borderColor: colors.panel,
  },
  chosen: { borderColor: colors.accent },
}));
