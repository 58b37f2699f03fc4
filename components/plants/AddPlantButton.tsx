import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';

export const ADD_BUTTON_SIZE = 56;

export function AddPlantButton(): ReactNode {
  const navigation = useNavigation();
  const { primary } = useTheme().colors;
  return (
    <Touchable
      label="Add plant"
      onPress={() => navigation.navigate('PlantForm', {})}
      style={[styles.button, { backgroundColor: primary.main }]}
    >
      <Icon name="add" size={28} color={primary.contrast} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
