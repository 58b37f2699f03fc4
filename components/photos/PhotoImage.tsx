import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/contexts/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';

const MISSING_FILE_LABEL = 'Photo file is missing';

interface PhotoImageProps {
  uri: string;
  /**
   * For a large or zoomable photo. Otherwise the file is decoded only at the
   * size that fits inside the frame.
   */
  isFullResolution?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows a private photo file, or a placeholder when it fails to load. */
export function PhotoImage({
  uri,
  isFullResolution = false,
  style,
}: PhotoImageProps): ReactNode {
  const { fileSystem } = useAdapters();
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View
        accessible
        role="img"
        aria-label={MISSING_FILE_LABEL}
        style={[
          styles.frame,
          { backgroundColor: colors.tone.gray.tint },
          style,
        ]}
      >
        <Icon name="image-outline" size={26} color={colors.text.caption} />
        {isFullResolution && (
          <AppText variant="captionStrong">{MISSING_FILE_LABEL}</AppText>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={fileSystem.getImageSource(uri)}
        contentFit="cover"
        recyclingKey={uri}
        enforceEarlyResizing={!isFullResolution}
        allowDownscaling={!isFullResolution}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
