import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ScrollingChipRow } from '@/components/ui/ChipRow';
import { HEAT_BAND_LABELS, HEAT_BANDS, type HeatBand } from '@/domain/heatBand';

interface HeatBandChipsProps {
  value: HeatBand | null;
  onChange: (heatBand: HeatBand | null) => void;
}

export function HeatBandChips({
  value,
  onChange,
}: HeatBandChipsProps): ReactNode {
  return (
    <ScrollingChipRow>
      {[null, ...HEAT_BANDS].map(heatBand => (
        <Chip
          key={String(heatBand)}
          role="radio"
          label={heatBand === null ? 'All' : HEAT_BAND_LABELS[heatBand]}
          isSelected={heatBand === value}
          onPress={() => onChange(heatBand)}
        />
      ))}
    </ScrollingChipRow>
  );
}
