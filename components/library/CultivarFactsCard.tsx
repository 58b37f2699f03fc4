import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactRow, type Fact } from '@/components/ui/FactRow';
import type { Cultivar, PodColor } from '@/domain/cultivar';
import {
  formatMaturity,
  formatPod,
  getMaturityNote,
} from '@/domain/cultivarFacts';
import { POD_SWATCHES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';
import { capitalizeText, joinWithCommas } from '@/utils/text';

// Two columns fit up to a font scale of about 1.2, and one above it.
const MIN_COLUMN_PERCENT = 40;

export function CultivarFactsCard({
  cultivar,
}: {
  cultivar: Cultivar;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const facts: Fact[] = [
    { label: 'Maturity', value: formatMaturity(cultivar) },
    {
      label: 'Ripens to',
      value: capitalizeText(joinWithCommas(cultivar.colors)),
      leading: <PodSwatch podColors={cultivar.colors} />,
    },
    { label: 'Pod', value: formatPod(cultivar) },
    { label: 'Origin', value: cultivar.origin },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {facts.map(fact => (
          <View
            key={fact.label}
            style={[
              styles.cell,
              { flexBasis: `${MIN_COLUMN_PERCENT * fontScale}%` },
            ]}
          >
            <FactRow facts={[fact]} />
          </View>
        ))}
      </View>
      {cultivar.aliases.length > 0 && (
        <FactRow
          facts={[
            { label: 'Also called', value: joinWithCommas(cultivar.aliases) },
          ]}
        />
      )}
      <AppText variant="caption">{getMaturityNote(cultivar)}</AppText>
    </Card>
  );
}

/** A dot with one stripe for each of `podColors`. */
function PodSwatch({
  podColors,
}: {
  podColors: readonly PodColor[];
}): ReactNode {
  return (
    <View style={styles.swatch}>
      {podColors.map(color => (
        <View
          key={color}
          style={{ flex: 1, backgroundColor: POD_SWATCHES[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
  swatch: {
    width: 14,
    height: 14,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
});
