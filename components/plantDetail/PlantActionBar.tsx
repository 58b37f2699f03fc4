import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { SPACING } from '@/theme/tokens';

interface PlantActionBarProps {
  plantId: string;
  onAddPhotos: () => void;
}

export function PlantActionBar({
  plantId,
  onAddPhotos,
}: PlantActionBarProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          label="Check in"
          icon={isNarrow ? undefined : 'water'}
          onPress={() => navigation.navigate('CheckInForm', { plantId })}
          style={styles.button}
        />
        <Button
          label="Photo"
          icon={isNarrow ? undefined : 'image-outline'}
          variant="secondary"
          onPress={onAddPhotos}
          style={styles.button}
        />
        <Button
          label="Harvest"
          icon={isNarrow ? undefined : 'basket-outline'}
          variant="secondary"
          onPress={() => navigation.navigate('HarvestForm', { plantId })}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
