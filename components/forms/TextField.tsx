import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { FONT_FAMILY, MAX_FONT_SCALE } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Field } from './Field';
import { getInputFrameStyle } from './inputFrameStyle';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that a nearby title or icon already names. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field without a message, for an error shown elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  unit?: string;
  /** An `IconButton` inside the end of the field. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = error !== undefined,
  icon,
  unit,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      style={containerStyle}
    >
      <View style={getInputFrameStyle(colors, { isInvalid, isFocused })}>
        {icon && <Icon name={icon} size={18} color={colors.text.caption} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.text.caption}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text.title },
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText color={colors.text.caption}>{unit}</AppText>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 84,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -SPACING.md },
});
