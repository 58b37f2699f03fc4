import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '@/theme/ThemeProvider';

interface ScreenProps {
  /** Lets a header image extend under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** Applies the top and side insets. The tab bar, footer or list applies the bottom one. */
export function Screen({
  isEdgeToEdge = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: isEdgeToEdge ? 0 : top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background.page },
  });
