import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import type { GrowthPoint, GrowthSeries } from '@/domain/growth';
import { SPACING } from '@/theme/tokens';
import { formatNumber } from '@/utils/numberFormat';
import { GROWTH_CHART_HEIGHT, GrowthChart } from './GrowthChart';
import { GROWTH_DISPLAY } from './growthDisplay';
import { GrowthMarker } from './GrowthMarker';

function describePoint({ count, weekNumber }: GrowthPoint): string {
  return `${formatNumber(count)} in week ${weekNumber}`;
}

function describeSeries({
  field,
  latestPoint,
  peakPoint,
}: GrowthSeries): string {
  const latestText = `${GROWTH_DISPLAY[field].label}: ${describePoint(latestPoint)}`;
  return peakPoint === latestPoint
    ? `${latestText}.`
    : `${latestText}, down from ${describePoint(peakPoint)}.`;
}

interface GrowthCardProps {
  seriesList: readonly GrowthSeries[];
}

export function GrowthCard({ seriesList }: GrowthCardProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(0);

  return (
    <SectionCard title="Growth by week" icon="analytics-outline">
      <View
        accessible
        role="img"
        aria-label={seriesList.map(describeSeries).join(' ')}
        onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {chartWidth > 0 && (
          <GrowthChart seriesList={seriesList} width={chartWidth} />
        )}
      </View>
      <View aria-hidden style={styles.legend}>
        {seriesList.map(({ field }) => (
          <View key={field} style={styles.legendItem}>
            <Svg width={12} height={12}>
              <GrowthMarker field={field} x={6} y={6} radius={4.5} />
            </Svg>
            <AppText variant="captionStrong">
              {GROWTH_DISPLAY[field].label}
            </AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { height: GROWTH_CHART_HEIGHT },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
