import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/theme/tokens';
import { formatDate, type IsoDate } from '@/utils/isoDate';
import { Filmstrip } from './Filmstrip';

interface CompareSelectorProps extends ComponentProps<typeof Filmstrip> {
  selectedDate: IsoDate;
}

/** The card that selects the photo of one pane. */
export function CompareSelector({
  selectedDate,
  ...filmstripProps
}: CompareSelectorProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.title}>
          {filmstripProps.itemName}
        </AppText>
        <AppText variant="bodyStrong">{formatDate(selectedDate)}</AppText>
      </View>
      <Filmstrip {...filmstripProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.cardPadding,
  },
  title: { flex: 1 },
});
