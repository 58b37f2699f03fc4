import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import type { GuideCategory } from '@/domain/guide';
import { SPACING } from '@/theme/tokens';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { GuideThumbnail } from './GuideThumbnail';

/** The window width that one column needs at the default text size. */
const MIN_COLUMN_WIDTH = 150;

interface PictureGridItem {
  /** Also the name of the drawing. */
  id: string;
  category: GuideCategory;
  title: string;
  summary: string;
}

interface PictureGridProps {
  items: readonly PictureGridItem[];
  onItemPress: (item: PictureGridItem) => void;
}

/** Cards with a large drawing: two columns on a phone, one with large text. */
export function PictureGrid({
  items,
  onItemPress,
}: PictureGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const pictureHeight = useIsNarrowLayout() ? 126 : 156;
  const columnCount = Math.max(
    1,
    Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)))
  );

  return (
    <View style={styles.grid}>
      {items.map(item => (
        <View
          key={item.id}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <TouchableCard
            label={`${item.title}, ${item.summary}`}
            onPress={() => onItemPress(item)}
            style={styles.card}
          >
            <GuideThumbnail
              imageName={item.id}
              category={item.category}
              height={pictureHeight}
            />
            <View style={styles.text}>
              <AppText variant="listTitle">{item.title}</AppText>
              <AppText variant="caption">{item.summary}</AppText>
            </View>
          </TouchableCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -SPACING.cardGap / 2,
  },
  cell: { padding: SPACING.cardGap / 2 },
  card: { flexGrow: 1, padding: SPACING.xs },
  text: { gap: 2, padding: SPACING.sm },
});
