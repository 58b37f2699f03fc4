import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { CultivarThumbnail } from '@/components/cultivars/CultivarThumbnail';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { Touchable } from '@/components/ui/Touchable';
import type { Cultivar } from '@/domain/cultivar';
import { describeScovilleRange, formatScovilleRange } from '@/domain/scoville';
import { listSimilarCultivars } from '@/domain/scovilleScale';
import { SPACING } from '@/theme/tokens';
import { MAX_FONT_SCALE } from '@/theme/typography';

const TILE_COUNT = 8;
// Fits the longest range on one line.
const TILE_WIDTH = 144;

interface SimilarCultivarsCardProps {
  cultivar: Cultivar;
  onSelect: (cultivarId: string) => void;
}

export function SimilarCultivarsCard({
  cultivar,
  onSelect,
}: SimilarCultivarsCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const tileWidth = TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <SectionCard title="Similar heat" icon="thermometer-outline">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {listSimilarCultivars(cultivar, TILE_COUNT).map(other => (
          <Touchable
            key={other.id}
            label={`${other.name}, ${describeScovilleRange(other)}`}
            onPress={() => onSelect(other.id)}
            style={[styles.tile, { width: tileWidth }]}
          >
            <CultivarThumbnail cultivar={other} size={tileWidth} />
            <View>
              <AppText variant="bodyStrong">{other.name}</AppText>
              <AppText variant="caption" style={styles.range}>
                {formatScovilleRange(other)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.cardPadding },
  row: { gap: SPACING.cardGap, paddingHorizontal: SPACING.cardPadding },
  tile: { gap: 6 },
  range: { fontSize: 11 },
});
