import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { GetDueStatus } from '@/domain/dueStatus';
import type { PlantSummary } from '@/domain/plant';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';
import { groupBy } from '@/utils/collections';
import { formatCount, formatNumber } from '@/utils/numberFormat';

const BANNER_PADDING = 13;
const MIN_TEXT_WIDTH = 130;

interface DueBannerProps {
  plants: readonly PlantSummary[];
  getDueStatus: GetDueStatus;
  /** Without it the banner has no button. */
  onCheckIn?: (plants: readonly PlantSummary[]) => void;
}

/** Renders nothing when every plant is exempt from check-ins. */
export const DueBanner = memo(function DueBanner({
  plants,
  getDueStatus,
  onCheckIn,
}: DueBannerProps): ReactNode {
  const { banner } = useTheme().colors;
  const { fontScale } = useWindowDimensions();
  const plantsByStatus = groupBy(plants, getDueStatus);
  const duePlants = plantsByStatus.get('due') ?? [];
  const checkedInCount = plantsByStatus.get('checkedIn')?.length ?? 0;
  const totalCount = duePlants.length + checkedInCount;
  const progressText = `${formatNumber(checkedInCount)} of ${formatNumber(totalCount)} checked this week`;

  if (totalCount === 0) return null;
  if (duePlants.length === 0) {
    return (
      <Card accessible style={styles.completeCard}>
        <ListRow
          icon="checkmark-done"
          tone="green"
          title="All caught up"
          subtitle={progressText}
        />
      </Card>
    );
  }
  return (
    <View style={[styles.banner, { backgroundColor: banner.main }]}>
      <View
        accessible
        style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
        <AppText variant="listTitle" color={banner.contrast}>
          {formatCount(duePlants.length, 'plant is due', 'plants are due')}
        </AppText>
        <AppText variant="caption" color={banner.caption}>
          {progressText}
        </AppText>
      </View>
      {onCheckIn && (
        <Button
          isCompact
          label="Check in all"
          variant="accent"
          onPress={() => onCheckIn(duePlants)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    // Keeps the cards in position when a long press removes the button.
    minHeight: MIN_TOUCH_SIZE + 2 * BANNER_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: BANNER_PADDING,
    borderRadius: RADIUS.card,
  },
  completeCard: { paddingVertical: SPACING.md },
});
