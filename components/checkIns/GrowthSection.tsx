import { Fragment, type ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from '@/components/forms/FieldError';
import { FormStepper } from '@/components/forms/FormStepper';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import type { CheckInFormValues } from '@/domain/checkInForm';
import { GROWTH_FIELDS } from '@/domain/growth';
import { GROWTH_DISPLAY } from './growthDisplay';

/** A stepper moves to its own line when its label would be narrower. */
const MIN_LABEL_WIDTH = 116;

export function GrowthSection(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { control } = useFormContext<CheckInFormValues>();
  const { errors } = useFormState({ control });

  return (
    <SectionCard title="Growth" icon="flower-outline">
      {GROWTH_FIELDS.map(field => {
        const { label, icon, tone } = GROWTH_DISPLAY[field];
        return (
          <Fragment key={field}>
            <View style={styles.row}>
              <View
                style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}
              >
                <ListRow icon={icon} tone={tone} title={label} />
              </View>
              <FormStepper
                control={control}
                name={field}
                label={label}
                isClearable
              />
            </View>
            <FieldError message={errors[field]?.message} />
          </Fragment>
        );
      })}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
