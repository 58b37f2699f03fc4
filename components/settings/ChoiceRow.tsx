import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

const MIN_TITLE_WIDTH = 125;

interface ChoiceRowProps {
  title: string;
  icon: IconName;
  tone?: ToneName;
  /** The `ChoiceChips`. They wrap below the title when the text is large. */
  children: ReactNode;
}

export function ChoiceRow({
  children,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <ListRow {...rowProps} />
      </View>
      <View role="radiogroup" aria-label={rowProps.title}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  title: { flexGrow: 1 },
});
