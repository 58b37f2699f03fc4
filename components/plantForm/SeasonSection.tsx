import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '@/components/dates/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { STAGE_ICONS } from '@/components/stages/stageIcons';
import { StageSheet } from '@/components/stages/StageSheet';
import { SectionCard } from '@/components/ui/SectionCard';
import { getStageLabel } from '@/domain/stage';
import type { PlantFormControl } from './plantFormControl';

export function SeasonSection({
  control,
}: {
  control: PlantFormControl;
}): ReactNode {
  const { field: stageField } = useController({ control, name: 'stage' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SectionCard title="Season" icon="git-commit-outline">
      <SelectField
        label="Stage"
        icon={STAGE_ICONS[stageField.value]}
        valueText={getStageLabel(stageField.value)}
        onPress={() => setIsSheetOpen(true)}
      />
      <DateField control={control} name="startDate" label="Start date" />
      {isSheetOpen && (
        <StageSheet
          value={stageField.value}
          onSelect={stageField.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SectionCard>
  );
}
