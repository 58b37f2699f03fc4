import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: ToneName;
}

/** An uppercase status, such as a stage or a heat band. */
export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { text, tint } = useTheme().colors.tone[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText
        variant="label"
        color={text}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { fontFamily: FONT_FAMILY.bold, letterSpacing: 0.3 },
});
