import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

interface SelectionToolbarProps {
  actions: readonly { label: string; icon: IconName; onPress: () => void }[];
  isDisabled: boolean;
}

/** Floats above the tab bar, where the Add plant button otherwise is. */
export function SelectionToolbar({
  actions,
  isDisabled,
}: SelectionToolbarProps): ReactNode {
  const { banner } = useTheme().colors;
  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { backgroundColor: banner.main }]}
    >
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={22} color={banner.contrast} />
          <AppText
            variant="captionStrong"
            color={banner.contrast}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOW.floating,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.cardGap,
  },
});
