import type { ASTNode } from 'react-native-markdown-display';

export interface TableColumn {
  index: number;
  title: string;
  /** The column's share of the table width, as a flex factor. */
  weight: number;
}

// Character counts. The limits leave room for a whole word at 320 pt.
const MIN_WEIGHT = 11;
const MAX_WEIGHT = 22;
const MAX_FIRST_COLUMN_WEIGHT = 14;

function getNodeText(node: ASTNode): string {
  return node.type === 'text'
    ? node.content
    : node.children.map(getNodeText).join('');
}

/** Describes the column of `cell`, weighted by the length of its longest body cell. */
export function getTableColumn(cell: ASTNode, parents: ASTNode[]): TableColumn {
  const { index } = cell;
  const [title = '', ...texts] = parents
    .filter(parent => parent.type === 'table')
    .flatMap(table => table.children)
    .flatMap(section => section.children)
    .flatMap(row => row.children[index] ?? [])
    .map(getNodeText);
  const maxWeight = index === 0 ? MAX_FIRST_COLUMN_WEIGHT : MAX_WEIGHT;
  const longestLength = Math.max(MIN_WEIGHT, ...texts.map(text => text.length));

  return {
    index,
    title,
    weight: Math.min(longestLength, maxWeight),
  };
}
