import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import welcomeImage from '@/assets/brand/welcome.webp';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

const SHORT_WINDOW_HEIGHT = 720;

/** The Plants tab of an empty journal. */
export function WelcomeState(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const pictureSize = height < SHORT_WINDOW_HEIGHT ? height / 4.5 : 270;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        title="No plants yet"
        message="Add your first chile and follow it from seed to harvest. Everything stays on this phone."
        picture={
          <View aria-hidden style={{ width: pictureSize, height: pictureSize }}>
            <View style={styles.circle} />
            <Image
              source={welcomeImage}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </View>
        }
      >
        <Button
          label="Add plant"
          icon="add"
          onPress={() => navigation.navigate('PlantForm', {})}
        />
        <Button
          label="Browse the library"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
        <RestoreBackupButton label="Restore a backup" variant="text" />
      </EmptyState>
    </ScrollView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    circle: {
      flex: 1,
      margin: '8%',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tone.amber.tint,
    },
  });
