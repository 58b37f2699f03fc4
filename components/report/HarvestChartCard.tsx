import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatFruitCount } from '@/domain/harvest';
import type {
  HarvestBucket,
  HarvestSeries,
  SeriesInterval,
} from '@/domain/harvestSeries';
import {
  formatTotalWeight,
  formatWeightValue,
  roundTotalWeight,
} from '@/domain/weight';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { formatDate, type DateStyle } from '@/utils/isoDate';
import { formatNumber } from '@/utils/numberFormat';
import { BarChart } from './BarChart';

const DATE_STYLES: Record<SeriesInterval, DateStyle> = {
  week: 'dayMonth',
  month: 'monthYear',
  year: 'year',
};

/** `series` has a weight or a fruit count above 0. */
export function HarvestChartCard({
  series: { interval, buckets },
}: {
  series: HarvestSeries;
}): ReactNode {
  const { weightUnit } = usePreferences();
  const [prefersFruitCount, setPrefersFruitCount] = useState(false);
  const hasWeight = buckets.some(bucket => bucket.weightG > 0);
  const hasFruitCount = buckets.some(bucket => bucket.fruitCount > 0);
  const isFruitCount = hasFruitCount && (prefersFruitCount || !hasWeight);

  function getValue(bucket: HarvestBucket): number {
    return isFruitCount ? bucket.fruitCount : bucket.weightG;
  }

  function formatBarValue(value: number): string {
    if (isFruitCount) return formatNumber(value);
    return formatWeightValue(roundTotalWeight(value, weightUnit), weightUnit);
  }

  function formatBucketDate(bucket: HarvestBucket | undefined): string {
    return bucket ? formatDate(bucket.startDate, DATE_STYLES[interval]) : '';
  }

  function describeBucket(bucket: HarvestBucket): string {
    const amountText = isFruitCount
      ? formatFruitCount(bucket.fruitCount)
      : formatTotalWeight(bucket.weightG, weightUnit);
    return `${formatBucketDate(bucket)}, ${amountText}`;
  }

  const title = `Harvest by ${interval}`;
  const bestBucket = buckets.reduce((best, bucket) =>
    getValue(bucket) > getValue(best) ? bucket : best
  );
  const description = buckets
    .filter(bucket => getValue(bucket) > 0)
    .map(describeBucket)
    .join('; ');

  return (
    <SectionCard
      title={title}
      icon="bar-chart-outline"
      action={
        hasWeight &&
        hasFruitCount && (
          <LinkButton
            label={isFruitCount ? 'Show weight' : 'Show fruit'}
            onPress={() => setPrefersFruitCount(!isFruitCount)}
          />
        )
      }
    >
      <View accessible role="img" aria-label={`${title}: ${description}`}>
        <BarChart values={buckets.map(getValue)} formatValue={formatBarValue} />
        <View style={styles.axis}>
          <AppText variant="caption">{formatBucketDate(buckets[0])}</AppText>
          <AppText variant="caption">
            {formatBucketDate(buckets.at(-1))}
          </AppText>
        </View>
      </View>
      <AppText variant="chip">{`Best ${interval}: ${describeBucket(bestBucket)}`}</AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
