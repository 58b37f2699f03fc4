import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Toggle } from '@/components/forms/Toggle';
import { ListRow } from '@/components/ui/ListRow';
import type { CareFormValues } from '@/domain/careForm';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';

export function WateringFields(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const { control } = useFormContext<CareFormValues>();
  const { errors } = useFormState({ control, name: 'waterMl' });
  // `deps` revalidates the amount, so that hiding it also clears its error.
  const {
    field: { value: isWatered, onChange },
  } = useController({ control, name: 'watered', rules: { deps: 'waterMl' } });

  const amountField = isWatered && (
    <FormTextField
      control={control}
      name="waterMl"
      label="Water amount"
      isLabelHidden
      isErrorHidden
      placeholder="Amount"
      unit="ml"
      keyboardType="decimal-pad"
      containerStyle={!isNarrow && styles.inlineField}
    />
  );

  return (
    <>
      <ListRow
        icon="water"
        title="Watered"
        trailing={
          <>
            {!isNarrow && amountField}
            <Toggle label="Watered" value={isWatered} onChange={onChange} />
          </>
        }
      />
      {isNarrow && amountField}
      <FieldError message={errors.waterMl?.message} />
    </>
  );
}

const styles = StyleSheet.create({ inlineField: { width: 110 } });
