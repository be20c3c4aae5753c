import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from '../../components/chart/LineChart';
import type { ChartData } from '../../components/chart/series';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { RADIUS, SPACE } from '../../styles/tokens';

const PLOT_HEIGHT = 190;

export function ChartCard({ title, data }: { title: string; data: ChartData }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Words variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </Words>
      <LineChart data={data} height={PLOT_HEIGHT} axes testID="report-chart" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  // Above the table, which the tooltip of many accounts reaches over.
  card: { zIndex: 1, paddingVertical: SPACE.l, borderRadius: RADIUS.dialog, backgroundColor: colors.card },
  title: { paddingHorizontal: SPACE.l },
}));
