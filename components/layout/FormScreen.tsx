import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { FieldError } from '../forms/FieldError';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  isSaving: boolean;
  /** Repeated above Save, since the invalid field can be off screen. */
  firstError: string | undefined;
  onSave: () => void;
  onCancel: () => void;
  /** One `IconButton` at the end of the header. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A full-screen form. Save and the focused field stay above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  saveLabel,
  isSaving,
  firstError,
  onSave,
  onCancel,
  headerAction,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="close" label="Cancel" onPress={onCancel} />
        <View style={styles.titles}>
          <AppText role="heading" variant="dialogTitle" style={styles.centered}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              numberOfLines={2}
              style={styles.centered}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FieldError message={firstError && `Can’t save yet. ${firstError}`} />
          <Button
            label={saveLabel}
            icon="checkmark"
            isBusy={isSaving}
            onPress={onSave}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
  headerAction: { width: MIN_TOUCH_SIZE },
  scrollView: { flex: 1 },
  content: {
    gap: SPACING.cardGap,
    padding: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
});
