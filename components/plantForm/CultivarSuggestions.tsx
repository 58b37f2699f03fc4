import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { TouchableListRow } from '@/components/ui/ListRow';
import {
  findCultivarByName,
  suggestCultivars,
} from '@/domain/cultivarSuggestions';
import { getCultivarRowProps } from './cultivarRowProps';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 12;

interface CultivarSuggestionsProps {
  typedName: string;
  onSelect: (cultivarName: string) => void;
}

/** The library's matches for `typedName`, then a row that keeps it as typed. */
export function CultivarSuggestions({
  typedName,
  onSelect,
}: CultivarSuggestionsProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const cultivars = suggestCultivars(typedName);

  return (
    <>
      {cultivars.slice(0, rowCount).map(cultivar => (
        <TouchableListRow
          key={cultivar.id}
          {...getCultivarRowProps(cultivar)}
          trailing={null}
          onPress={() => onSelect(cultivar.name)}
        />
      ))}
      {cultivars.length > rowCount && (
        <Button
          isCompact
          label="More matches"
          icon="chevron-down"
          variant="secondary"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      {!findCultivarByName(typedName) && (
        <TouchableListRow
          {...getCultivarRowProps(undefined, `Use “${typedName}”`)}
          trailing={null}
          onPress={() => onSelect(typedName)}
        />
      )}
    </>
  );
}
