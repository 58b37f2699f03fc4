import type { ReactNode } from 'react';
import { CultivarThumbnail } from '@/components/cultivars/CultivarThumbnail';
import { TouchableListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { formatSpecies, SPECIES, type Species } from '@/domain/cultivar';
import { findCultivar } from '@/domain/cultivarCatalog';

const SPECIES_EXAMPLES: Record<
  Species,
  { cultivarId: string; summary: string }
> = {
  annuum: { cultivarId: 'jalapeno', summary: 'Bells, jalapeños and cayennes' },
  chinense: {
    cultivarId: 'orange-habanero',
    summary: 'Habaneros and superhots',
  },
  baccatum: { cultivarId: 'lemon-drop', summary: 'Most South American ajís' },
  frutescens: { cultivarId: 'tabasco', summary: 'Tabasco and piri piri' },
  pubescens: { cultivarId: 'red-rocoto', summary: 'Rocotos and manzanos' },
};

interface SpeciesOptionsProps {
  value: Species | null;
  onChange: (species: Species | null) => void;
}

export function SpeciesOptions({
  value,
  onChange,
}: SpeciesOptionsProps): ReactNode {
  return [null, ...SPECIES].map(species => {
    const example = species && SPECIES_EXAMPLES[species];
    return (
      <TouchableListRow
        key={String(species)}
        role="radio"
        title={species === null ? 'All species' : formatSpecies(species)}
        subtitle={example?.summary}
        leading={
          <CultivarThumbnail
            cultivar={findCultivar(example?.cultivarId ?? null)}
            size={44}
          />
        }
        trailing={<SelectionMark isSelected={species === value} />}
        isChecked={species === value}
        onPress={() => onChange(species)}
      />
    );
  });
}
