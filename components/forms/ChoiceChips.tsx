import type { ReactNode } from 'react';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface ChoiceChipsProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** Radio chips for one of a few `options`. */
export function ChoiceChips<Value extends string | number | null>({
  options,
  value,
  getLabel,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={String(option)}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
