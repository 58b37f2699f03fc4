import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CultivarThumbnail } from '@/components/cultivars/CultivarThumbnail';
import { getHeatTone } from '@/components/harvests/heatTone';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { findCultivar } from '@/domain/cultivarCatalog';
import { formatMetric, type RankedCultivar } from '@/domain/cultivarRanking';
import { formatAverageHeat } from '@/domain/harvest';
import type { ReportMetric } from '@/domain/seasonReport';
import { usePreferences } from '@/hooks/usePreferences';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { formatCount } from '@/utils/numberFormat';
import { joinWithCommas } from '@/utils/text';

interface RankingRowProps {
  result: RankedCultivar;
  metric: ReportMetric;
  onPress: () => void;
}

export function RankingRow({
  result,
  metric,
  onPress,
}: RankingRowProps): ReactNode {
  const { weightUnit } = usePreferences();
  const isNarrow = useIsNarrowLayout();
  const { averageHeat } = result.metrics;
  const valueText = formatMetric(result.metrics[metric], metric, weightUnit);
  const ratingCountText =
    metric === 'averageHeat' && formatCount(result.ratingCount, 'rating');

  return (
    <Touchable
      label={joinWithCommas([result.name, valueText, ratingCountText])}
      accessibilityHint="Lists this cultivar’s plants"
      onPress={onPress}
      style={styles.row}
    >
      <CultivarThumbnail
        cultivar={findCultivar(result.cultivarId)}
        size={MIN_TOUCH_SIZE}
      />
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {result.name}
          </AppText>
          <AppText variant="bodyStrong">{valueText}</AppText>
        </View>
        <ProgressBar fraction={result.barFraction} />
        {ratingCountText && (
          <AppText variant="caption">{ratingCountText}</AppText>
        )}
      </View>
      {metric !== 'averageHeat' && !isNarrow && (
        <View style={styles.heat}>
          <Tag
            icon="flame"
            tone={averageHeat === null ? 'gray' : getHeatTone(averageHeat)}
            label={formatAverageHeat(averageHeat)}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  summary: { flex: 1, gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  name: { flex: 1 },
  heat: { minWidth: 58 },
});
