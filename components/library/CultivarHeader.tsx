import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CultivarBackdrop } from '@/components/cultivars/CultivarBackdrop';
import { CultivarImage } from '@/components/cultivars/CultivarImage';
import { HeroHeader } from '@/components/layout/HeroHeader';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import type { Cultivar } from '@/domain/cultivar';
import {
  getHeatBand,
  HEAT_BAND_LABELS,
  type HeatBand,
} from '@/domain/heatBand';
import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FIXED_LAYOUT_FONT_SCALE, FONT_FAMILY } from '@/theme/typography';

const HEAT_BAND_TONES: Record<HeatBand, ToneName> = {
  sweet: 'green',
  mild: 'green',
  medium: 'amber',
  hot: 'orange',
  veryHot: 'red',
  superhot: 'red',
};

interface CultivarHeaderProps {
  cultivar: Cultivar;
  children: ReactNode;
}

export function CultivarHeader({
  cultivar,
  children,
}: CultivarHeaderProps): ReactNode {
  const { colors } = useTheme();
  const heatBand = getHeatBand(cultivar);

  return (
    <HeroHeader
      heightRatio={0.3}
      background={<CultivarBackdrop cultivar={cultivar} />}
      picture={
        <>
          <CultivarImage cultivar={cultivar} />
          <AppText
            variant="caption"
            color={colors.text.body}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            style={styles.imageCaption}
          >
            Illustration
          </AppText>
        </>
      }
    >
      <View>
        <AppText role="heading" variant="pageTitle">
          {cultivar.name}
        </AppText>
        <View style={styles.speciesRow}>
          <AppText color={colors.text.caption} style={styles.species}>
            Capsicum {cultivar.species}
          </AppText>
          <Badge
            label={HEAT_BAND_LABELS[heatBand]}
            tone={HEAT_BAND_TONES[heatBand]}
          />
        </View>
      </View>
      <TagRow>
        {cultivar.traits.map(trait => (
          <Tag key={trait} label={trait} />
        ))}
      </TagRow>
      <AppText>{cultivar.description}</AppText>
      {children}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  imageCaption: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.sm,
  },
  speciesRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  species: { flexGrow: 1, fontFamily: FONT_FAMILY.italic },
});
