import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '@/components/feedback/QueryView';

/** One virtualized row of a Plant detail tab. The list adds the side gutter. */
export interface TabRow {
  key: string;
  /** Rows of one type recycle each other's views. */
  type: string;
  /** The space above the row. Defaults to the gap between cards. */
  topSpacing?: number;
  element: ReactElement;
}

/** Returns the rows for `query`'s data, or one row with its loading or error state. */
export function buildQueryRows<Data>(
  query: UseQueryResult<Data>,
  buildRows: (data: Data) => TabRow[]
): TabRow[] {
  if (query.data !== undefined) return buildRows(query.data);
  return [
    {
      key: 'status',
      type: 'status',
      element: <QueryView query={query}>{() => null}</QueryView>,
    },
  ];
}
