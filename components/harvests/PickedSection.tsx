import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { calculateHarvestTotals } from '@/domain/harvest';
import {
  countTextSchema,
  weightTextSchema,
  type HarvestFormOutput,
  type HarvestFormValues,
} from '@/domain/harvestForm';
import { formatFruitWeight, formatWeight } from '@/domain/weight';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE, FONT_FAMILY } from '@/theme/typography';

interface PickedSectionProps {
  control: Control<HarvestFormValues, unknown, HarvestFormOutput>;
}

export function PickedSection({ control }: PickedSectionProps): ReactNode {
  const { weightUnit } = usePreferences();
  const { errors } = useFormState({ control });
  const [countText, weightText] = useWatch({
    control,
    name: ['count', 'weightG'],
  });
  const count = countTextSchema.safeParse(countText).data ?? 0;
  const weightG = weightTextSchema.safeParse(weightText).data ?? 0;
  const { weightPerFruitG } = calculateHarvestTotals([
    { count, weightG, heatRating: null },
  ]);
  const fieldProps = {
    control,
    isErrorHidden: true,
    placeholder: '0',
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
    style: styles.input,
  };

  return (
    <SectionCard
      title="Picked"
      icon="basket-outline"
      note={
        weightPerFruitG === null
          ? undefined
          : `${formatFruitWeight(weightPerFruitG, weightUnit)} per fruit`
      }
    >
      <View style={styles.row}>
        <FormTextField
          {...fieldProps}
          name="count"
          label="Fruit count"
          keyboardType="number-pad"
          containerStyle={styles.countField}
        />
        <FormTextField
          {...fieldProps}
          name="weightG"
          dependentField="count"
          label="Total weight"
          unit="g"
          keyboardType="decimal-pad"
          containerStyle={styles.weightField}
        />
      </View>
      {weightUnit === 'oz' && weightG > 0 && (
        <AppText
          variant="captionStrong"
          style={styles.conversion}
        >{`= ${formatWeight(weightG, 'oz')}`}</AppText>
      )}
      <FieldError message={errors.count?.message} />
      <FieldError message={errors.weightG?.message} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.cardGap },
  countField: { flex: 5 },
  weightField: { flex: 6 },
  input: { minHeight: 56, fontFamily: FONT_FAMILY.extraBold, fontSize: 24 },
  conversion: { textAlign: 'right' },
});
