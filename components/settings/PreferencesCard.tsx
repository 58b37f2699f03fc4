import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/forms/ChoiceChips';
import { SectionCard } from '@/components/ui/SectionCard';
import { WEEK_STARTS, WEIGHT_UNITS } from '@/domain/preferences';
import { useAction } from '@/hooks/useAction';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { capitalizeText } from '@/utils/text';
import { AppearanceRow } from './AppearanceRow';
import { ChoiceRow } from './ChoiceRow';

export function PreferencesCard(): ReactNode {
  const preferences = usePreferences();
  const [updatePreferences] = useAction(useUpdatePreferences());

  return (
    <SectionCard title="Preferences" icon="options-outline">
      <ChoiceRow title="Weight unit" icon="scale" tone="amber">
        <ChoiceChips
          options={WEIGHT_UNITS}
          value={preferences.weightUnit}
          getLabel={weightUnit => weightUnit}
          onChange={weightUnit => updatePreferences({ weightUnit })}
        />
      </ChoiceRow>
      <ChoiceRow title="Week starts on" icon="calendar">
        <ChoiceChips
          options={WEEK_STARTS}
          value={preferences.weekStart}
          getLabel={capitalizeText}
          onChange={weekStart => updatePreferences({ weekStart })}
        />
      </ChoiceRow>
      <AppearanceRow
        value={preferences.appearance}
        onChange={appearance => updatePreferences({ appearance })}
      />
    </SectionCard>
  );
}
