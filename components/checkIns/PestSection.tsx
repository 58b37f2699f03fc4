import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionCard } from '@/components/ui/SectionCard';
import type { CheckInFormValues } from '@/domain/checkInForm';
import { getPestLabel, PESTS } from '@/domain/pest';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { toggleItem } from '@/utils/collections';

const ALL_TAGS = PESTS.map(pest => pest.tag);
// `PESTS` lists the most common pests first.
const COMMON_TAGS = ALL_TAGS.slice(0, 5);

export function PestSection(): ReactNode {
  const navigation = useNavigation();
  const { control } = useFormContext<CheckInFormValues>();
  const {
    field: { value: selectedTags, onChange },
  } = useController({ control, name: 'pestTags' });
  // A stored tag keeps its chip after it is deselected.
  const [storedTags] = useState(selectedTags);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTags = [
    ...new Set([...(isExpanded ? ALL_TAGS : COMMON_TAGS), ...storedTags]),
  ];

  return (
    <SectionCard
      title="Pests"
      icon="bug-outline"
      action={
        <LinkButton
          label="Pest guide"
          hasChevron
          onPress={() =>
            navigation.navigate('GuideCategory', { category: 'pests' })
          }
        />
      }
    >
      <ChipRow>
        {visibleTags.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={getPestLabel(tag)}
            isSelected={selectedTags.includes(tag)}
            onPress={() => onChange(toggleItem(selectedTags, tag))}
          />
        ))}
        {!isExpanded && (
          <Chip
            label="More"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
      <FormTextField
        control={control}
        name="pestNotes"
        label="Pest notes"
        isLabelHidden
        multiline
        placeholder="Pest notes"
        style={styles.notesInput}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ notesInput: { minHeight: MIN_TOUCH_SIZE } });
