import { useMemo, type ReactNode } from 'react';
import { SuggestionChips } from '@/components/forms/SuggestionChips';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { listLocations } from '@/domain/plantLocations';
import { usePlants } from '@/hooks/usePlants';

interface LocationFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (location: string) => void;
}

/** A text field that suggests the locations of the journal's plants. */
export function LocationField(props: LocationFieldProps): ReactNode {
  const { data: plants } = usePlants();
  const suggestions = useMemo(() => listLocations(plants ?? []), [plants]);

  return (
    <>
      <TextField
        icon="location-outline"
        placeholder="Greenhouse, windowsill"
        {...props}
      />
      <SuggestionChips
        suggestions={suggestions}
        typedText={props.value}
        onSelect={props.onChangeText}
      />
    </>
  );
}
