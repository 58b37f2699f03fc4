import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CultivarThumbnail } from '@/components/cultivars/CultivarThumbnail';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { formatSpecies, type Cultivar } from '@/domain/cultivar';
import { formatMaturity } from '@/domain/cultivarFacts';
import { describeScovilleRange, formatScovilleRange } from '@/domain/scoville';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { joinWithCommas, joinWithDots } from '@/utils/text';
import { ScovilleBar } from './ScovilleBar';

interface CultivarCardProps {
  cultivar: Cultivar;
  matchingAlias: string | undefined;
  isMaturityVisible: boolean;
}

export const CultivarCard = memo(function CultivarCard({
  cultivar,
  matchingAlias,
  isMaturityVisible,
}: CultivarCardProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const speciesName = formatSpecies(cultivar.species);
  const note = joinWithDots([
    matchingAlias && `Also called ${matchingAlias}`,
    isMaturityVisible && formatMaturity(cultivar),
  ]);

  return (
    <TouchableCard
      label={joinWithCommas([
        cultivar.name,
        note,
        speciesName,
        describeScovilleRange(cultivar),
      ])}
      onPress={() =>
        navigation.navigate('CultivarDetail', { cultivarId: cultivar.id })
      }
      style={styles.card}
    >
      <CultivarThumbnail cultivar={cultivar} size={68} />
      <View style={styles.details}>
        <AppText variant="listTitle">{cultivar.name}</AppText>
        {note !== '' && (
          <AppText variant="caption" color={colors.tone.navy.text}>
            {note}
          </AppText>
        )}
        <View style={[styles.facts, !isNarrow && styles.wideFacts]}>
          <AppText variant="caption" style={styles.species}>
            {speciesName}
          </AppText>
          <AppText variant="captionStrong">
            {formatScovilleRange(cultivar)}
          </AppText>
        </View>
        <ScovilleBar range={cultivar} height={6} />
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.cardGap,
    padding: SPACING.cardGap,
    paddingRight: SPACING.cardPadding,
  },
  details: { flex: 1, gap: 2 },
  facts: { marginBottom: 3 },
  wideFacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  species: { fontFamily: FONT_FAMILY.italic },
});
