import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Button } from '@/components/ui/Button';
import { findPhotoLimitWarning } from '@/domain/photoImport';
import { SPACING } from '@/theme/tokens';

interface TimelineToolbarProps {
  plantId: string;
  photoCount: number;
  isAdding: boolean;
  onAddPhotos: () => void;
}

export function TimelineToolbar({
  plantId,
  photoCount,
  isAdding,
  onAddPhotos,
}: TimelineToolbarProps): ReactNode {
  const navigation = useNavigation();
  const limitWarning = findPhotoLimitWarning(photoCount);

  return (
    <View style={styles.toolbar}>
      <ButtonRow>
        <Button
          isCompact
          label="Add photo"
          icon="add"
          variant="outline"
          isBusy={isAdding}
          onPress={onAddPhotos}
        />
        {photoCount > 1 && (
          <Button
            isCompact
            label="Compare"
            icon="swap-horizontal"
            variant="outline"
            onPress={() => navigation.navigate('PhotoCompare', { plantId })}
          />
        )}
      </ButtonRow>
      {limitWarning !== null && (
        <Notice icon="warning" message={limitWarning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { gap: SPACING.cardGap } });
