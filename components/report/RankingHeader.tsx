import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { REPORT_METRICS, type ReportMetric } from '@/domain/seasonReport';
import { SPACING } from '@/theme/tokens';

const METRIC_TEXTS: Record<
  ReportMetric,
  { label: string; explanation: string }
> = {
  yieldPerPlant: {
    label: 'Yield per plant',
    explanation: 'Counts only plants with a weighed harvest.',
  },
  totalYield: {
    label: 'Total yield',
    explanation: 'Everything you weighed in this period.',
  },
  fruitCount: {
    label: 'Fruit',
    explanation: 'Every pod you counted in this period.',
  },
  averageHeat: {
    label: 'Heat',
    explanation: 'The average of your own heat ratings.',
  },
  daysToFirstHarvest: {
    label: 'Earliest',
    explanation: 'Days to first harvest, for plants started from seed.',
  },
};

interface RankingHeaderProps {
  metric: ReportMetric;
  onChange: (metric: ReportMetric) => void;
}

export function RankingHeader({
  metric,
  onChange,
}: RankingHeaderProps): ReactNode {
  return (
    <>
      <SectionHeader title="Cultivars" icon="trophy-outline" />
      <ChipRow>
        {REPORT_METRICS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={METRIC_TEXTS[option].label}
            isSelected={option === metric}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption" style={{ marginVertical: SPACING.xs }}>
        {METRIC_TEXTS[metric].explanation}
      </AppText>
    </>
  );
}
