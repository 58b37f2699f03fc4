import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Field } from './Field';
import { getInputFrameStyle } from './inputFrameStyle';

interface SelectFieldProps {
  label: string;
  isLabelHidden?: boolean;
  valueText: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
}

/** A field that shows its value and opens a sheet to change it. */
export function SelectField({
  label,
  isLabelHidden = false,
  valueText,
  icon,
  error,
  onPress,
}: SelectFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <Touchable
        label={`${label}: ${valueText}`}
        onPress={onPress}
        style={getInputFrameStyle(colors, { isInvalid: error !== undefined })}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText variant="rowTitle" style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.text.caption} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILY.medium,
  },
});
