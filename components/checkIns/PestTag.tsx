import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { findPest } from '@/domain/pest';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** Links to the pest's article. A `tag` that the guides lack is plain text. */
export function PestTag({ tag }: { tag: string }): ReactNode {
  const navigation = useNavigation();
  const pest = findPest(tag);

  if (!pest) {
    return (
      <View style={styles.container}>
        <Tag icon="bug" tone="amber" label={tag} />
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      label={pest.label}
      accessibilityHint="Opens the guide to this pest"
      onPress={() => navigation.navigate('GuideArticle', { articleId: tag })}
      style={styles.container}
    >
      <Tag icon="bug" tone="amber" label={`${pest.label} ›`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
