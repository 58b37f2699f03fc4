import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { STAGE_ICONS } from '@/components/stages/stageIcons';
import { StageSheet } from '@/components/stages/StageSheet';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TouchableListRow } from '@/components/ui/ListRow';
import type { CheckInFormValues } from '@/domain/checkInForm';
import { getStageLabel, type Stage } from '@/domain/stage';
import { SPACING, STAGE_TONES } from '@/theme/tokens';

interface StageChangeFieldProps {
  currentStage: Stage;
}

export function StageChangeField({
  currentStage,
}: StageChangeFieldProps): ReactNode {
  const { control } = useFormContext<CheckInFormValues>();
  const {
    field: { value: stage, onChange },
  } = useController({ control, name: 'stage' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentStageText = `Now: ${getStageLabel(currentStage)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {stage === null ? (
          <TouchableListRow
            icon="flag"
            title="Change stage"
            subtitle={currentStageText}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <TouchableListRow
            icon={STAGE_ICONS[stage]}
            tone={STAGE_TONES[stage]}
            title={`Set stage to ${getStageLabel(stage)}`}
            subtitle="From the date of this check-in"
            trailing={null}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {stage !== null && (
        <IconButton
          icon="close"
          label="Clear stage change"
          variant="text"
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      )}
      {isSheetOpen && (
        <StageSheet
          subtitle={currentStageText}
          value={stage}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  row: { flex: 1 },
  clearButton: { marginRight: -SPACING.cardGap },
});
