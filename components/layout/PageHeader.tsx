import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  onBack,
  children,
}: PageHeaderProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack && isNarrow ? 'dialogTitle' : 'pageTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            color={colors.text.caption}
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  backButton: { marginRight: SPACING.xs },
  titles: { flex: 1 },
});
