import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactRow, type Fact } from '@/components/ui/FactRow';
import type { Cultivar } from '@/domain/cultivar';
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
      leading: cultivar.colors.map(color => (
        <View
          key={color}
          style={[styles.swatch, { backgroundColor: POD_SWATCHES[color] }]}
        />
      )),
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
            style={{
              flexGrow: 1,
              flexBasis: `${MIN_COLUMN_PERCENT * fontScale}%`,
              maxWidth: '100%',
            }}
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

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  swatch: { width: 11, height: 11, borderRadius: RADIUS.pill },
});
