import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useShowToast } from '@/contexts/ToastContext';
import { CAPTION_MAX_LENGTH, photoSchema } from '@/domain/photo';
import type { TimelinePhoto } from '@/domain/photoTimeline';
import { useAction } from '@/hooks/useAction';
import { useUpdateCaption } from '@/hooks/usePhotos';
import { useRequestClose } from '@/hooks/useRequestClose';
import { formatDate } from '@/utils/isoDate';

const captionFormSchema = photoSchema.pick({ caption: true });

interface CaptionSheetProps {
  photo: TimelinePhoto;
  onClose: () => void;
}

export function CaptionSheet({ photo, onClose }: CaptionSheetProps): ReactNode {
  const showToast = useShowToast();
  const updateCaption = useUpdateCaption();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(captionFormSchema),
    defaultValues: { caption: photo.caption },
  });
  const draft = useWatch({ control, name: 'caption' });

  const [saveCaption, isSaving] = useAction(() =>
    handleSubmit(async ({ caption }) => {
      await updateCaption(photo.id, caption);
      showToast({ status: 'success', title: 'Caption saved' });
      onClose();
    })()
  );
  const requestClose = useRequestClose(draft !== photo.caption, onClose);

  return (
    <BottomSheet
      title="Caption"
      subtitle={`Photo of ${formatDate(photo.date)}`}
      onClose={requestClose}
    >
      <SheetBody
        footer={
          <Button
            label="Save caption"
            icon="checkmark"
            isBusy={isSaving}
            onPress={saveCaption}
          />
        }
      >
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          isLabelHidden
          autoFocus
          multiline
          maxLength={CAPTION_MAX_LENGTH}
          placeholder="First flower, repotted, leaves curling…"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={saveCaption}
          style={styles.input}
        />
        <AppText
          variant="caption"
          style={styles.counter}
        >{`${draft.length} / ${CAPTION_MAX_LENGTH}`}</AppText>
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 116 },
  counter: { textAlign: 'right' },
});
