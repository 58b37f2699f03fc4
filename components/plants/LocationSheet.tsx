import { useState, type ReactNode } from 'react';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import { useShowToast } from '@/contexts/ToastContext';
import { plantFieldsSchema } from '@/domain/plant';
import { useAction } from '@/hooks/useAction';
import { useChangeLocation } from '@/hooks/usePlants';
import { useRequestClose } from '@/hooks/useRequestClose';
import { formatCount } from '@/utils/numberFormat';
import { LocationField } from './LocationField';

interface LocationFormProps {
  plantIds: readonly string[];
  onSaved: () => void;
}

export function LocationSheet({
  onClose,
  ...formProps
}: LocationFormProps & { onClose: () => void }): ReactNode {
  const [isDirty, setIsDirty] = useState(false);

  const requestClose = useRequestClose(isDirty, onClose);

  return (
    <BottomSheet
      title="Change location"
      subtitle={formatCount(formProps.plantIds.length, 'plant')}
      onClose={requestClose}
    >
      <LocationForm {...formProps} onDirtyChange={setIsDirty} />
    </BottomSheet>
  );
}

function LocationForm({
  plantIds,
  onSaved,
  onDirtyChange,
}: LocationFormProps & {
  onDirtyChange: (isDirty: boolean) => void;
}): ReactNode {
  const showToast = useShowToast();
  const changeLocation = useChangeLocation();
  const [text, setText] = useState('');
  const { data: location, error } =
    plantFieldsSchema.shape.location.safeParse(text);
  const countText = formatCount(plantIds.length, 'plant');

  const [saveLocation, isSaving] = useAction(async () => {
    if (!location) return;
    await changeLocation(plantIds, location);
    showToast({
      status: 'success',
      title: `${countText} moved to ${location}`,
    });
    onSaved();
  });

  return (
    <SheetBody
      footer={
        <Button
          label={`Move ${countText}`}
          icon="checkmark"
          isDisabled={!location}
          isBusy={isSaving}
          onPress={saveLocation}
        />
      }
    >
      <LocationField
        label="New location"
        value={text}
        error={error?.issues[0]?.message}
        onChangeText={newText => {
          setText(newText);
          onDirtyChange(newText !== '');
        }}
        onSubmitEditing={saveLocation}
      />
    </SheetBody>
  );
}
