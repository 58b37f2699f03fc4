import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { VARIABILITY_DISCLAIMER } from '@/domain/disclaimers';
import {
  describeScovilleRange,
  formatScovilleParts,
  type ScovilleRange,
} from '@/domain/scoville';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { ScovilleBar } from './ScovilleBar';

export function ScovilleCard({ range }: { range: ScovilleRange }): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { bounds, suffix } = formatScovilleParts(range);

  return (
    <SectionCard
      title="Heat"
      icon="flame-outline"
      action={
        <LinkButton
          label="About Scoville"
          hasChevron
          onPress={() =>
            navigation.navigate('GuideCategory', { category: 'scoville' })
          }
        />
      }
    >
      <AppText
        variant={isNarrow ? 'dialogTitle' : 'metric'}
        aria-label={describeScovilleRange(range)}
      >
        {bounds} <AppText variant="caption">{suffix}</AppText>
      </AppText>
      <ScovilleBar range={range} height={10} />
      <AppText variant="caption">{VARIABILITY_DISCLAIMER}</AppText>
    </SectionCard>
  );
}
