import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/contexts/TodayContext';
import type { Plant } from '@/domain/plant';
import {
  estimateRipening,
  formatRipeningWindow,
} from '@/domain/ripeningEstimate';
import type { StageChange } from '@/domain/stage';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/utils/text';

interface RipeningEstimateRowProps {
  plant: Plant;
  history: readonly StageChange[];
}

/** Renders nothing after the first harvest, or without a basis for an estimate. */
export function RipeningEstimateRow({
  plant,
  history,
}: RipeningEstimateRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const today = useToday();
  const { data: counts } = useRecordCounts(plant.id);
  const estimate = estimateRipening(plant, history);

  if (estimate === null || counts?.harvests !== 0) return null;
  return (
    <View accessible style={styles.row}>
      <ListRow
        icon="hourglass"
        tone="amber"
        title={capitalizeText(formatRipeningWindow(estimate, today))}
        subtitle={`Ripening estimate, from the ${estimate.basis} date`}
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
