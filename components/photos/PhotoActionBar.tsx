import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateSheet } from '@/components/dates/DateSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import { usePhotoActions } from '@/hooks/usePhotoActions';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';
import { CaptionSheet } from './CaptionSheet';

export function PhotoActionBar({ photo }: { photo: TimelinePhoto }): ReactNode {
  const { openShareSheet, changeDate, confirmAndDelete } =
    usePhotoActions(photo);
  const [openSheet, setOpenSheet] = useState<'caption' | 'date' | null>(null);

  return (
    <View style={styles.bar}>
      <ActionButton
        icon="share-outline"
        title="Share"
        label="Share photo"
        onPress={openShareSheet}
      />
      <ActionButton
        icon="chatbox-ellipses-outline"
        title="Caption"
        label="Edit caption"
        onPress={() => setOpenSheet('caption')}
      />
      <ActionButton
        icon="calendar-outline"
        title="Date"
        label="Change date"
        onPress={() => setOpenSheet('date')}
      />
      <ActionButton
        icon="trash-outline"
        title="Delete"
        label="Delete photo"
        onPress={confirmAndDelete}
      />
      {openSheet === 'caption' && (
        <CaptionSheet photo={photo} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'date' && (
        <DateSheet
          title="Date taken"
          value={photo.date}
          onSelect={changeDate}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

interface ActionButtonProps {
  icon: IconName;
  title: string;
  label: string;
  onPress: () => void;
}

function ActionButton({
  icon,
  title,
  label,
  onPress,
}: ActionButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} color={colors.text.title} />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
