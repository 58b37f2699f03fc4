import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/forms/ChoiceChips';
import { Field } from '@/components/forms/Field';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { SheetBody } from '@/components/layout/SheetBody';
import { Button } from '@/components/ui/Button';
import {
  DEFAULT_LIBRARY_FILTER,
  describeLibraryResults,
  LIBRARY_SORT_ORDERS,
  type LibraryFilter,
  type LibrarySortOrder,
} from '@/domain/libraryFilter';
import { SpeciesOptions } from './SpeciesOptions';

const SORT_LABELS: Record<LibrarySortOrder, string> = {
  mildest: 'Mildest',
  hottest: 'Hottest',
  name: 'Name',
  maturity: 'Earliest',
};

interface LibraryFilterSheetProps {
  filter: LibraryFilter;
  resultCount: number;
  onChange: (changes: Partial<LibraryFilter>) => void;
  onClose: () => void;
}

export function LibraryFilterSheet({
  filter,
  resultCount,
  onChange,
  onClose,
}: LibraryFilterSheetProps): ReactNode {
  return (
    <BottomSheet
      title="Filter and sort"
      subtitle={describeLibraryResults(filter, resultCount)}
      onClose={onClose}
    >
      <SheetBody
        footer={
          <ButtonRow>
            <Button
              label="Reset"
              variant="secondary"
              onPress={() =>
                onChange({ ...DEFAULT_LIBRARY_FILTER, query: filter.query })
              }
            />
            <Button label="Done" onPress={onClose} />
          </ButtonRow>
        }
      >
        <Field label="Sort by">
          <ChoiceChips
            options={LIBRARY_SORT_ORDERS}
            value={filter.sortOrder}
            getLabel={sortOrder => SORT_LABELS[sortOrder]}
            onChange={sortOrder => onChange({ sortOrder })}
          />
        </Field>
        <Field label="Species">
          <SpeciesOptions
            value={filter.species}
            onChange={species => onChange({ species })}
          />
        </Field>
      </SheetBody>
    </BottomSheet>
  );
}
