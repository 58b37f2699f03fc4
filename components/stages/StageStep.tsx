import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { Stage } from '@/domain/stage';
import { useStyles, useTheme, type Theme } from '@/theme/ThemeProvider';
import { RADIUS, STAGE_TONES } from '@/theme/tokens';
import { STAGE_ICONS } from './stageIcons';

interface StageStepProps {
  stage: Stage;
  status: 'passed' | 'current' | 'next' | 'later';
  /** The first step has no connecting line before it. */
  isFirst?: boolean;
}

export function StageStep({
  stage,
  status,
  isFirst = false,
}: StageStepProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { solid, tint } = colors.tone[STAGE_TONES[stage]];
  const reachedStyle = (status === 'passed' || status === 'current') && {
    backgroundColor: solid,
    borderColor: tint,
  };

  return (
    <>
      {!isFirst && <View style={[styles.line, reachedStyle]} />}
      <View style={[styles.marker, styles[status], reachedStyle]}>
        {status === 'passed' && (
          <Icon name="checkmark" size={14} color={colors.onSolid} />
        )}
        {status === 'current' && (
          <Icon name={STAGE_ICONS[stage]} size={18} color={colors.onSolid} />
        )}
        {status === 'next' && <Icon name="arrow-forward" size={15} />}
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    line: { flexGrow: 1, height: 2, backgroundColor: colors.border.default },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    passed: { width: 22, height: 22 },
    current: { width: 42, height: 42, borderWidth: 4 },
    next: {
      width: 30,
      height: 30,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.text.caption,
    },
    later: { width: 14, height: 14, backgroundColor: colors.border.default },
  });
