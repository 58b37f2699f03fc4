import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A one-paragraph block quote. Unlike `Notice`, it is static and can contain links. */
export function MarkdownCallout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.callout}>
      <Icon name="information-circle-outline" />
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    callout: {
      flexDirection: 'row',
      gap: SPACING.cardGap,
      marginTop: SPACING.xs,
      padding: SPACING.cardPadding,
      borderRadius: RADIUS.control,
      backgroundColor: colors.tone.navy.tint,
    },
    text: { flex: 1 },
  });
