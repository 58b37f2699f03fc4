import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '@/components/forms/ChoiceChips';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { LocationField } from '@/components/plants/LocationField';
import { SectionCard } from '@/components/ui/SectionCard';
import { MEDIUMS } from '@/domain/plant';
import { SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/utils/text';
import type { PlantFormControl } from './plantFormControl';

export function GrowingSection({
  control,
}: {
  control: PlantFormControl;
}): ReactNode {
  const { field: mediumField } = useController({ control, name: 'medium' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'location' });

  return (
    <SectionCard title="Where it grows" icon="home-outline">
      <Field label="Medium" style={styles.mediumField}>
        <ChoiceChips
          options={MEDIUMS}
          value={mediumField.value}
          getLabel={capitalizeText}
          onChange={mediumField.onChange}
        />
      </Field>
      {mediumField.value === 'other' && (
        <FormTextField
          control={control}
          name="mediumOther"
          label="Other medium"
          placeholder="Rockwool, perlite, your own mix"
        />
      )}
      <LocationField
        ref={ref}
        label="Location"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // Fits the five chips on one line of a 390 pt screen.
  mediumField: { marginRight: -SPACING.sm },
});
