import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface SectionHeaderProps {
  title: string;
  icon: IconName;
  /** Short text at the end of the header, such as a unit. */
  note?: string;
  /** A `LinkButton` at the end of the header. */
  action?: ReactNode;
}

export function SectionHeader({
  title,
  icon,
  note,
  action,
}: SectionHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={16} />
        <AppText
          role="heading"
          variant="sectionTitle"
          color={colors.tone.navy.text}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {note !== undefined && (
        <AppText variant="captionStrong" color={colors.text.caption}>
          {note}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
