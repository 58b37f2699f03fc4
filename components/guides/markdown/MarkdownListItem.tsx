import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';
import {
  FIXED_LAYOUT_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '@/theme/typography';

const MARKER_SIZE = 24;

interface MarkdownListItemProps {
  index: number;
  isNumbered: boolean;
  children: ReactNode;
}

export function MarkdownListItem({
  index,
  isNumbered,
  children,
}: MarkdownListItemProps): ReactNode {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const firstLineHeight =
    TYPOGRAPHY.article.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.item, index > 0 && styles.laterItem]}>
      <View style={[styles.marker, { height: firstLineHeight }]}>
        {isNumbered ? (
          <View style={styles.numberCircle}>
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              style={styles.number}
            >
              {index + 1}
            </AppText>
          </View>
        ) : (
          <View style={styles.bullet} />
        )}
      </View>
      <AppText variant="article" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    item: { flexDirection: 'row', gap: SPACING.cardGap },
    laterItem: { marginTop: SPACING.sm },
    marker: { justifyContent: 'center' },
    numberCircle: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary.main,
    },
    number: { color: colors.primary.contrast },
    bullet: {
      width: 7,
      height: 7,
      marginHorizontal: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent.main,
    },
    text: { flex: 1 },
  });
