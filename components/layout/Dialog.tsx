import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ToneName } from '@/theme/colors';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { ANIMATION_DURATION_MS, RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface DialogProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  onRequestClose?: () => void;
  children: ReactNode;
}

/** A centered card. It is open while it is mounted. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  onRequestClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Overlay onRequestClose={onRequestClose}>
      <Backdrop />
      <SafeAreaView style={styles.container}>
        <Animated.View
          role="dialog"
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          onAccessibilityEscape={onRequestClose}
          style={styles.card}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <View style={styles.summary}>
              <IconCircle icon={icon} tone={tone} size={64} />
              <AppText
                role="heading"
                variant="dialogTitle"
                style={styles.centered}
              >
                {title}
              </AppText>
              <AppText style={styles.centered}>{message}</AppText>
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </SafeAreaView>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.gutter,
    },
    card: {
      width: '100%',
      maxWidth: 340,
      flexShrink: 1,
      borderWidth: 1,
      borderColor: colors.border.default,
      borderRadius: RADIUS.dialog,
      backgroundColor: colors.background.card,
      boxShadow: SHADOW.floating,
    },
    content: {
      gap: SPACING.lg,
      padding: SPACING.gutter,
      paddingTop: SPACING.xl,
    },
    summary: { alignItems: 'center', gap: SPACING.cardGap },
    centered: { alignSelf: 'stretch', textAlign: 'center' },
  });
