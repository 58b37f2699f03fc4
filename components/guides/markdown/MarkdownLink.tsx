import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { parseGuideLink } from '@/domain/guideLink';
import { useStyles, type Theme } from '@/theme/ThemeProvider';
import { FONT_FAMILY } from '@/theme/typography';
import { useOpenArticle } from '../useOpenArticle';

interface MarkdownLinkProps {
  href: string;
  children: ReactNode;
}

/** Opens an article or a cultivar. It is a `Text`, so that it wraps with its sentence. */
export function MarkdownLink({ href, children }: MarkdownLinkProps): ReactNode {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const openArticle = useOpenArticle();

  function handlePress(): void {
    const { scheme, targetId } = parseGuideLink(href);
    if (scheme === 'guide') openArticle(targetId);
    else navigation.navigate('CultivarDetail', { cultivarId: targetId });
  }

  return (
    <Text role="link" onPress={handlePress} style={styles.link}>
      {children}
    </Text>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    link: {
      color: colors.tone.navy.text,
      fontFamily: FONT_FAMILY.semiBold,
      textDecorationLine: 'underline',
    },
  });
