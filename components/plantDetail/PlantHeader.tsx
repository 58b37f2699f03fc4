import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CultivarBackdrop } from '@/components/cultivars/CultivarBackdrop';
import { CultivarImage } from '@/components/cultivars/CultivarImage';
import { Notice } from '@/components/feedback/Notice';
import { HeroHeader } from '@/components/layout/HeroHeader';
import { StageBadge } from '@/components/stages/StageBadge';
import { StageCard } from '@/components/stages/StageCard';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { useToday } from '@/contexts/TodayContext';
import { findCultivar } from '@/domain/cultivarCatalog';
import {
  formatPlantDay,
  getCultivarName,
  getMediumLabel,
  getWeekNumber,
  type PlantSummary,
} from '@/domain/plant';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { formatDate } from '@/utils/isoDate';
import { NO_VALUE } from '@/utils/numberFormat';
import { joinWithDots } from '@/utils/text';
import { HeaderPhoto } from './HeaderPhoto';
import { PlantNotes } from './PlantNotes';

interface PlantHeaderProps {
  plant: PlantSummary;
  children: ReactNode;
}

export function PlantHeader({ plant, children }: PlantHeaderProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const { startDate, latestPhotoUri } = plant;
  const cultivar = findCultivar(plant.cultivarId);

  return (
    <HeroHeader
      heightRatio={latestPhotoUri ? 0.27 : 0.21}
      background={
        latestPhotoUri ? (
          <HeaderPhoto uri={latestPhotoUri} />
        ) : (
          <CultivarBackdrop cultivar={cultivar} />
        )
      }
      picture={!latestPhotoUri && <CultivarImage cultivar={cultivar} />}
    >
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="pageTitle" style={styles.title}>
            {plant.nickname}
          </AppText>
          <StageBadge stage={plant.stage} />
        </View>
        <AppText color={colors.text.caption}>
          {joinWithDots([
            getCultivarName(plant),
            formatPlantDay(startDate, today),
            startDate <= today && `Week ${getWeekNumber(startDate, today)}`,
          ])}
        </AppText>
      </View>
      <FactRow
        facts={[
          { label: 'Started', value: formatDate(startDate) },
          { label: 'Medium', value: getMediumLabel(plant) },
          { label: 'Location', value: plant.location || NO_VALUE },
        ]}
      />
      {plant.notes !== '' && <PlantNotes notes={plant.notes} />}
      {plant.archived && (
        <Notice
          tone="gray"
          icon="archive"
          message="Archived. Its harvests still count in your reports."
        />
      )}
      <StageCard plant={plant} />
      {children}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
