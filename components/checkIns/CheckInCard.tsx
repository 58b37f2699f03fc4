import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordHeading } from '@/components/plantDetail/RecordHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { Touchable } from '@/components/ui/Touchable';
import type { CheckIn } from '@/domain/checkIn';
import { getWeekNumber } from '@/domain/plant';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { formatDate, type IsoDate } from '@/utils/isoDate';
import { joinWithCommas } from '@/utils/text';
import { getCheckInTags } from './checkInTags';
import { PestTag } from './PestTag';

interface CheckInCardProps {
  checkIn: CheckIn;
  startDate: IsoDate;
  onPress: () => void;
}

/** The pests are outside the button: screen readers skip a nested link. */
export function CheckInCard({
  checkIn,
  startDate,
  onPress,
}: CheckInCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const { date, pestTags, pestNotes, notes } = checkIn;
  const title = `Week ${getWeekNumber(startDate, date)}`;
  const tags = getCheckInTags(checkIn);

  return (
    <Card style={styles.card}>
      <Touchable
        label={joinWithCommas([
          title,
          formatDate(date),
          ...tags.map(tag => tag.label),
          notes,
        ])}
        accessibilityHint="Edits this check-in"
        onPress={onPress}
        style={styles.button}
      >
        <RecordHeading title={title} date={date} />
        <TagRow>
          {tags.map((tag, index) => (
            <Tag key={index} {...tag} />
          ))}
        </TagRow>
        {notes !== '' && <AppText>{notes}</AppText>}
      </Touchable>
      {(pestTags.length > 0 || pestNotes !== '') && (
        <View style={styles.pests}>
          {[...new Set(pestTags)].map(tag => (
            <PestTag key={tag} tag={tag} />
          ))}
          {pestNotes !== '' && (
            <AppText variant="caption" style={styles.pestNotes}>
              {pestTags.length > 0 ? pestNotes : `Pests: ${pestNotes}`}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { padding: 0 },
    button: { gap: SPACING.sm, padding: SPACING.cardPadding },
    pests: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      marginHorizontal: SPACING.cardPadding,
      borderTopWidth: 1,
      borderTopColor: colors.border.default,
    },
    pestNotes: { maxWidth: '100%', paddingVertical: SPACING.cardGap },
  });
