import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH_STAGES, STAGES, type Stage } from '@/domain/stage';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, STAGE_TONES } from '@/theme/tokens';

/** One segment per growth stage, filled up to `stage`. Dormant fills them all. */
export function StageProgress({ stage }: { stage: Stage }): ReactNode {
  const { colors } = useTheme();
  const fillColor = colors.tone[STAGE_TONES[stage]].solid;
  const stageIndex = STAGES.indexOf(stage);

  return (
    <View style={styles.row}>
      {GROWTH_STAGES.map((segmentStage, index) => (
        <View
          key={segmentStage}
          style={[
            styles.segment,
            {
              backgroundColor:
                index <= stageIndex ? fillColor : colors.border.default,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
