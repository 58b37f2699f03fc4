import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { FormStepper } from '@/components/forms/FormStepper';
import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { createBatchNicknames } from '@/domain/batchNicknames';
import { NICKNAME_MAX_LENGTH } from '@/domain/plant';
import { MAX_BATCH_SIZE } from '@/domain/plantForm';
import { SPACING } from '@/theme/tokens';
import type { PlantFormControl } from './plantFormControl';

function formatBatchPreview(nickname: string, batch: string[]): string {
  const rangeText = `“${batch[0]}” ${batch.length === 2 ? 'and' : 'to'} “${batch.at(-1)}”`;
  return batch.every(name => name.startsWith(nickname))
    ? `They’ll be named ${rangeText}.`
    : `They’ll be named ${rangeText}, shortened to fit ${NICKNAME_MAX_LENGTH} characters.`;
}

interface NameSectionProps {
  control: PlantFormControl;
  /** The parsed quantity field, or null to leave that field out. */
  quantity: number | null;
  existingNicknames: readonly string[];
}

export function NameSection({
  control,
  quantity,
  existingNicknames,
}: NameSectionProps): ReactNode {
  const { errors } = useFormState({ control, name: 'quantity' });
  const nickname = useWatch({ control, name: 'nickname' }).trim();
  const batch = createBatchNicknames(
    nickname,
    quantity ?? 1,
    existingNicknames
  );

  return (
    <SectionCard title="Nickname" icon="pricetag-outline">
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname"
        isLabelHidden
        placeholder="The name on its label"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {quantity !== null && (
        <View style={styles.quantityRow}>
          <AppText variant="bodyStrong">Quantity</AppText>
          <FormStepper
            control={control}
            name="quantity"
            label="Quantity"
            minimum={1}
            maximum={MAX_BATCH_SIZE}
          />
        </View>
      )}
      <FieldError message={errors.quantity?.message} />
      {nickname !== '' && batch.length > 1 && (
        <Notice
          tone="navy"
          icon="copy-outline"
          message={formatBatchPreview(nickname, batch)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
