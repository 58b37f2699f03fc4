import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { applyOpacity, DARK_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

const CONTENT_COLOR = DARK_COLORS.text.title;

interface PhotoTagProps {
  label: string;
  icon?: IconName;
}

/** Text over a photo's bottom corner. Its scrim keeps it readable on white. */
export function PhotoTag({ label, icon }: PhotoTagProps): ReactNode {
  return (
    <View style={styles.tag}>
      <AppText
        variant="captionStrong"
        color={CONTENT_COLOR}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {icon && <Icon name={icon} size={11} color={CONTENT_COLOR} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.tag,
    backgroundColor: applyOpacity(DARK_COLORS.background.page, 0.65),
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
