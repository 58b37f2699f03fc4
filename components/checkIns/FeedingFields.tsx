import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { SuggestionChips } from '@/components/forms/SuggestionChips';
import { Toggle } from '@/components/forms/Toggle';
import { ListRow } from '@/components/ui/ListRow';
import type { CareFormValues } from '@/domain/careForm';
import { useFeedNames } from '@/hooks/useCheckIns';
import { SPACING } from '@/theme/tokens';

const MIN_NAME_WIDTH = 140;
const MIN_STRENGTH_WIDTH = 96;

export function FeedingFields(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { data: feedNames = [] } = useFeedNames();
  const { control, setFocus, setValue } = useFormContext<CareFormValues>();
  const feedName = useWatch({ control, name: 'feedName' });
  const {
    field: { value: isFed, onChange },
  } = useController({ control, name: 'fed' });

  return (
    <>
      <ListRow
        icon="flask"
        tone="green"
        title="Fed"
        trailing={<Toggle label="Fed" value={isFed} onChange={onChange} />}
      />
      {isFed && (
        <>
          <View style={styles.row}>
            <FormTextField
              control={control}
              name="feedName"
              label="Feed name"
              isLabelHidden
              placeholder="Feed name"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('feedStrength')}
              containerStyle={{
                flexGrow: 4,
                flexBasis: MIN_NAME_WIDTH * fontScale,
                flexShrink: 1,
              }}
            />
            <FormTextField
              control={control}
              name="feedStrength"
              label="Feed strength"
              isLabelHidden
              placeholder="Strength"
              containerStyle={{
                flexGrow: 1,
                flexBasis: MIN_STRENGTH_WIDTH * fontScale,
              }}
            />
          </View>
          <SuggestionChips
            suggestions={feedNames}
            typedText={feedName}
            onSelect={name => setValue('feedName', name, { shouldDirty: true })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
