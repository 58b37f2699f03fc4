import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { HEAT_RATING_DISCLAIMER } from '@/domain/disclaimers';
import { MAX_HEAT_RATING } from '@/domain/harvest';
import type {
  HarvestFormOutput,
  HarvestFormValues,
} from '@/domain/harvestForm';
import { useTheme } from '@/theme/ThemeProvider';
import { NO_VALUE } from '@/utils/numberFormat';
import { HeatSlider } from './HeatSlider';
import { getHeatTone } from './heatTone';

interface HeatRatingSectionProps {
  control: Control<HarvestFormValues, unknown, HarvestFormOutput>;
}

export function HeatRatingSection({
  control,
}: HeatRatingSectionProps): ReactNode {
  const { colors } = useTheme();
  const { value, onChange } = useController({
    control,
    name: 'heatRating',
    rules: { deps: 'count' },
  }).field;
  const valueColor =
    value === null ? colors.text.caption : colors.tone[getHeatTone(value)].text;

  return (
    <SectionCard
      title="Your heat rating"
      icon="flame-outline"
      action={
        value !== null && (
          <LinkButton label="Clear" onPress={() => onChange(null)} />
        )
      }
    >
      <View>
        <View aria-hidden style={styles.valueRow}>
          <AppText variant="metricLarge" color={valueColor}>
            {value ?? NO_VALUE}
          </AppText>
          <AppText color={colors.text.caption}>
            {value === null ? 'Tap or drag to rate' : `of ${MAX_HEAT_RATING}`}
          </AppText>
        </View>
        <HeatSlider value={value} onChange={onChange} />
      </View>
      <AppText variant="caption">{HEAT_RATING_DISCLAIMER}</AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: 6,
  },
});
