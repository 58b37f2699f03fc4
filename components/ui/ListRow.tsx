import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  /** An image, in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </View>
  );
}

interface TouchableListRowProps extends ListRowProps {
  onPress: () => void;
  role?: ComponentProps<typeof Touchable>['role'];
  /** The state of a radio, checkbox or switch row. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

/** `trailing` defaults to a chevron. Pass null for none. */
export function TouchableListRow({
  onPress,
  role,
  isChecked,
  isDisabled,
  trailing,
  ...rowProps
}: TouchableListRowProps): ReactNode {
  const { colors } = useTheme();
  const { title, subtitle } = rowProps;
  const chevron = (
    <Icon name="chevron-forward" size={18} color={colors.text.caption} />
  );

  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ListRow
        {...rowProps}
        trailing={trailing === undefined ? chevron : trailing}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
