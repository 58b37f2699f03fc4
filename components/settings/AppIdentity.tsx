import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import appIcon from '@/assets/brand/icon.png';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { useAdapters } from '@/contexts/ServicesContext';
import { RADIUS, SPACING } from '@/theme/tokens';

/** The app's icon, name and version. */
export function AppIdentity(): ReactNode {
  const { appVersion } = useAdapters();
  return (
    <View style={styles.container}>
      <Image source={appIcon} style={styles.icon} />
      <AppText variant="metric">Ristra</AppText>
      <AppText style={styles.description}>
        A grow journal and cultivar guide, named after the string of chiles hung
        up to dry.
      </AppText>
      <Tag label={`Version ${appVersion}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  icon: { width: 88, height: 88, borderRadius: RADIUS.dialog },
  description: { maxWidth: 300, textAlign: 'center' },
});
