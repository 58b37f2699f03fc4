import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { FONT_FAMILY, MAX_FONT_SCALE } from '@/theme/typography';
import { NO_VALUE } from '@/utils/numberFormat';
import { parseNumberInput } from '@/utils/numberInput';
import { IconButton } from '../ui/IconButton';

const INPUT_WIDTH = 48;

interface FormStepperProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** For screen readers. The parent shows the label and the error message. */
  label: string;
  minimum?: number;
  maximum?: number;
  /** Lets the minus button step from `minimum` to blank. */
  isClearable?: boolean;
}

function parseCount(text: string): number | null {
  const result = parseNumberInput(text);
  return result.status === 'valid' ? Math.trunc(result.value) : null;
}

/** A whole number, stepped or typed, bound to a string field of a form. */
export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimum = 0,
  maximum = Number.MAX_SAFE_INTEGER,
  isClearable = false,
}: FormStepperProps<Values, Output>): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const count = parseCount(value);
  const isAtMinimum = count !== null && count <= minimum;

  function stepCount(step: number): void {
    const nextCount = (count ?? 0) + step;
    onChange(String(Math.min(Math.max(nextCount, minimum), maximum)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="secondary"
        label={`Decrease ${label}`}
        isDisabled={isAtMinimum && !isClearable}
        onPress={() => (isAtMinimum ? onChange('') : stepCount(-1))}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={isFocused ? undefined : NO_VALUE}
        placeholderTextColor={colors.text.caption}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          { width: INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
          isFocused && styles.focusedInput,
          fieldState.invalid && styles.invalidInput,
        ]}
      />
      <IconButton
        icon="add"
        variant="secondary"
        label={`Increase ${label}`}
        isDisabled={count !== null && count >= maximum}
        onPress={() => stepCount(1)}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    input: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADIUS.control,
      color: colors.text.title,
      fontFamily: FONT_FAMILY.bold,
      fontSize: 16,
      textAlign: 'center',
      // The border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    focusedInput: { borderColor: colors.primary.main },
    invalidInput: { borderColor: colors.danger.main },
  });
