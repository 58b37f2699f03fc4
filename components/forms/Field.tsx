import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../ui/AppText';
import { FieldError } from './FieldError';

interface FieldProps {
  label?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above a control and its error below. */
export function Field({
  label,
  error,
  style,
  children,
}: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && <AppText variant="bodyStrong">{label}</AppText>}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
