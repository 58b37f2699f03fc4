import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';

interface CalendarHeaderProps {
  unit: 'month' | 'year';
  isNextDisabled: boolean;
  onStep: (offset: -1 | 1) => void;
  children: ReactNode;
}

export function CalendarHeader({
  unit,
  isNextDisabled,
  onStep,
  children,
}: CalendarHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="text"
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="text"
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
