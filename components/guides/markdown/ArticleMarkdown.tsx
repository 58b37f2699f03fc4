import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  hasParents,
  type RenderRules,
} from 'react-native-markdown-display';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import { MarkdownCallout } from './MarkdownCallout';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownListItem } from './MarkdownListItem';
import { Table, TableCell, TableHead, TableRow } from './MarkdownTable';
import { getTableColumn } from './tableColumn';

// Each block rule wraps its children in one AppText, whose style the inline rules inherit.
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: ({ key }, children) => (
    <AppText
      key={key}
      role="heading"
      variant="dialogTitle"
      style={styles.heading}
    >
      {children}
    </AppText>
  ),
  paragraph: ({ key }, children, parents) =>
    hasParents(parents, 'blockquote') ? (
      <Text key={key}>{children}</Text>
    ) : (
      <AppText key={key} variant="article">
        {children}
      </AppText>
    ),
  blockquote: ({ key }, children) => (
    <MarkdownCallout key={key}>{children}</MarkdownCallout>
  ),
  list_item: ({ key, index }, children, parents) => (
    <MarkdownListItem
      key={key}
      index={index}
      isNumbered={hasParents(parents, 'ordered_list')}
    >
      {children}
    </MarkdownListItem>
  ),
  table: ({ key }, children) => <Table key={key}>{children}</Table>,
  thead: ({ key }, children) => <TableHead key={key}>{children}</TableHead>,
  tr: ({ key, index }, children) => (
    <TableRow key={key} index={index}>
      {children}
    </TableRow>
  ),
  th: (node, children, parents) => (
    <TableCell key={node.key} column={getTableColumn(node, parents)} isHeader>
      {children}
    </TableCell>
  ),
  td: (node, children, parents) => (
    <TableCell key={node.key} column={getTableColumn(node, parents)}>
      {children}
    </TableCell>
  ),
  link: ({ key, attributes }, children) => (
    <MarkdownLink key={key} href={attributes.href}>
      {children}
    </MarkdownLink>
  ),
  strong: ({ key }, children) => (
    <Text key={key} style={styles.strong}>
      {children}
    </Text>
  ),
  em: ({ key }, children) => (
    <Text key={key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  text: ({ content }) => content,
  softbreak: () => ' ',
  // The default rule loads the image from the network.
  image: () => null,
};

export function ArticleMarkdown({ markdown }: { markdown: string }): ReactNode {
  return <Markdown rules={RULES}>{markdown}</Markdown>;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  strong: { fontFamily: FONT_FAMILY.bold },
  emphasis: { fontFamily: FONT_FAMILY.italic },
});
