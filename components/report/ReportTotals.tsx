import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { formatHarvestTotals } from '@/domain/harvest';
import type { SeasonReport } from '@/domain/seasonReport';
import { usePreferences } from '@/hooks/usePreferences';
import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { formatNumber } from '@/utils/numberFormat';

const MAX_LENGTH_BESIDE_ICON = 8;

interface Total {
  label: string;
  value: string;
  icon: IconName;
  tone: ToneName;
}

export function ReportTotals({ report }: { report: SeasonReport }): ReactNode {
  const { weightUnit } = usePreferences();
  const isNarrow = useIsNarrowLayout();
  const texts = formatHarvestTotals(report.totals, weightUnit);
  const totals: Total[] = [
    { label: 'Harvested', value: texts.weight, icon: 'basket', tone: 'amber' },
    {
      label: 'Fruit picked',
      value: texts.fruitCount,
      icon: 'nutrition',
      tone: 'orange',
    },
    {
      label: 'Plants grown',
      value: formatNumber(report.plantCount),
      icon: 'leaf',
      tone: 'green',
    },
    {
      label: 'Average heat',
      value: texts.averageHeat,
      icon: 'flame',
      tone: 'red',
    },
  ];
  const hasLongValue = totals.some(
    total => total.value.length > MAX_LENGTH_BESIDE_ICON
  );
  const isIconAbove = isNarrow || hasLongValue;

  return (
    <View style={styles.grid}>
      {totals.map(({ label, value, icon, tone }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.card}
        >
          <View style={isIconAbove ? styles.column : styles.row}>
            <IconCircle icon={icon} tone={tone} size={30} />
            <AppText
              variant={isNarrow && hasLongValue ? 'listTitle' : 'metric'}
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {value}
            </AppText>
          </View>
          <AppText
            variant="label"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingVertical: SPACING.cardGap,
  },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  column: { gap: SPACING.xs },
});
