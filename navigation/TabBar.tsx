import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE, FONT_FAMILY } from '@/theme/typography';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Plants: 'leaf',
  Library: 'flame',
  Guides: 'book',
  Settings: 'settings',
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        const color = isActive ? colors.tone.navy.text : colors.text.caption;

        function handlePress(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isActive}
            onPress={handlePress}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.pill, isActive && styles.activePill]}
            >
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
            </View>
            <AppText
              color={color}
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              style={[styles.label, isActive && styles.activeLabel]}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
      backgroundColor: colors.background.card,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: SPACING.sm,
      paddingBottom: 6,
    },
    pill: {
      width: 56,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
    },
    activePill: { backgroundColor: colors.tone.navy.tint },
    label: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 15 },
    activeLabel: { fontFamily: FONT_FAMILY.bold },
  });
