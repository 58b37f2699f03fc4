import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { getStageLabel, getStageSequence, type Stage } from '@/domain/stage';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { StageStep } from './StageStep';

interface StageStepBarProps {
  stage: Stage;
  onAdvance: (nextStage: Stage) => void;
  onChooseStage: () => void;
}

/** Eight steps cannot each be 44 pt wide, so only the next one is its own button. */
export function StageStepBar({
  stage,
  onAdvance,
  onChooseStage,
}: StageStepBarProps): ReactNode {
  const sequence = getStageSequence(stage);
  const reachedStages = sequence.slice(0, sequence.indexOf(stage) + 1);
  const [nextStage, ...laterStages] = sequence.slice(reachedStages.length);

  return (
    <View style={styles.bar}>
      <Touchable
        label={`Change stage from ${getStageLabel(stage)}`}
        onPress={onChooseStage}
        style={[styles.group, { flexGrow: reachedStages.length - 1 }]}
      >
        {reachedStages.map((reachedStage, index) => (
          <StageStep
            key={reachedStage}
            stage={reachedStage}
            status={reachedStage === stage ? 'current' : 'passed'}
            isFirst={index === 0}
          />
        ))}
      </Touchable>
      {nextStage && (
        <Touchable
          label={`Advance to ${getStageLabel(nextStage)}`}
          onPress={() => onAdvance(nextStage)}
          style={styles.group}
        >
          <StageStep stage={nextStage} status="next" />
        </Touchable>
      )}
      {laterStages.length > 0 && (
        <Touchable
          label="Choose a later stage"
          onPress={onChooseStage}
          style={[styles.group, { flexGrow: laterStages.length }]}
        >
          {laterStages.map(laterStage => (
            <StageStep key={laterStage} stage={laterStage} status="later" />
          ))}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  group: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
