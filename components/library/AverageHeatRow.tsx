import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHeatTone } from '@/components/harvests/heatTone';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import {
  calculateHarvestTotals,
  formatAverageHeat,
  MAX_HEAT_RATING,
  type Harvest,
} from '@/domain/harvest';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/utils/numberFormat';

export function AverageHeatRow({
  harvests,
}: {
  harvests: readonly Harvest[];
}): ReactNode {
  const styles = useStyles(createStyles);
  const { averageHeat, ratingCount } = calculateHarvestTotals(harvests);
  const averageText = formatAverageHeat(averageHeat);
  const basisText =
    averageHeat === null
      ? 'No ratings yet'
      : `Out of ${MAX_HEAT_RATING}, from ${formatCount(ratingCount, 'rating')}`;

  return (
    <View
      accessible
      aria-label={`Your average heat: ${averageText}. ${basisText}`}
      style={styles.row}
    >
      <ListRow
        icon="flame"
        tone={averageHeat === null ? 'gray' : getHeatTone(averageHeat)}
        title="Your average heat"
        subtitle={basisText}
        trailing={<AppText variant="metric">{averageText}</AppText>}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      marginTop: SPACING.xs,
      paddingTop: SPACING.cardGap,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
  });
