import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface HeroHeaderProps {
  /** Fills the area from the top of the screen, under the status bar. */
  background: ReactNode;
  /** Fills the area between the status bar and `children`. */
  picture?: ReactNode;
  /** The picture's share of the window height. */
  heightRatio: number;
  children: ReactNode;
}

/** A full-width picture, with `children` on a rounded panel that overlaps it. */
export function HeroHeader({
  background,
  picture,
  heightRatio,
  children,
}: HeroHeaderProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View>
      <View style={[styles.pictureArea, { paddingTop: insets.top }]}>
        <View style={StyleSheet.absoluteFill}>{background}</View>
        <View
          style={[styles.picture, { height: Math.round(height * heightRatio) }]}
        >
          {picture}
        </View>
      </View>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pictureArea: { paddingBottom: RADIUS.dialog },
    picture: { paddingVertical: SPACING.sm },
    panel: {
      gap: SPACING.cardGap,
      marginTop: -RADIUS.dialog,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.gutter,
      borderTopLeftRadius: RADIUS.dialog,
      borderTopRightRadius: RADIUS.dialog,
      backgroundColor: colors.background.page,
    },
  });
