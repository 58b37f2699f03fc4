import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuideCategory } from '@/domain/guide';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { CATEGORY_DETAILS } from './categoryDetails';
import { GuideImage } from './GuideImage';

interface GuideThumbnailProps {
  imageName: string;
  category: GuideCategory;
  height: number;
  /** Defaults to the width of the parent column. */
  width?: number;
}

/** A decorative drawing on the tint of its category. */
export function GuideThumbnail({
  imageName,
  category,
  height,
  width,
}: GuideThumbnailProps): ReactNode {
  const { tint } = useTheme().colors.tone[CATEGORY_DETAILS[category].tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width, height, backgroundColor: tint }]}
    >
      <GuideImage imageName={imageName} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.xs, borderRadius: RADIUS.control },
});
