import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { findCultivarByName } from '@/domain/cultivarSuggestions';
import { getCultivarRowProps } from './cultivarRowProps';
import { CultivarSuggestions } from './CultivarSuggestions';
import type { PlantFormControl } from './plantFormControl';

interface CultivarSectionProps {
  control: PlantFormControl;
  onSelect: (cultivarName: string) => void;
}

/** The typed text is the form value, so it is saved even if no row is pressed. */
export function CultivarSection({
  control,
  onSelect,
}: CultivarSectionProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'cultivarName' });
  const [isSearching, setIsSearching] = useState(false);
  const typedName = value.trim();
  const cultivar = findCultivarByName(typedName);

  function handleChangeText(text: string): void {
    onChange(text);
    setIsSearching(true);
    const namedCultivar = findCultivarByName(text);
    if (namedCultivar) onSelect(namedCultivar.name);
  }

  function selectCultivar(cultivarName: string): void {
    Keyboard.dismiss();
    onChange(cultivarName);
    setIsSearching(false);
    onSelect(cultivarName);
  }

  return (
    <SectionCard title="Cultivar" icon="flame-outline">
      <TextField
        ref={ref}
        label="Cultivar"
        isLabelHidden
        icon="search-outline"
        placeholder="Search, or type your own"
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        error={fieldState.error?.message}
        onChangeText={handleChangeText}
        onSubmitEditing={() => cultivar && selectCultivar(cultivar.name)}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear cultivar"
              variant="text"
              onPress={() => handleChangeText('')}
            />
          )
        }
      />
      {typedName !== '' && isSearching && (
        <CultivarSuggestions typedName={typedName} onSelect={selectCultivar} />
      )}
      {typedName !== '' && !isSearching && (
        <ListRow
          {...getCultivarRowProps(cultivar, typedName)}
          trailing={<SelectionMark isSelected />}
        />
      )}
    </SectionCard>
  );
}
