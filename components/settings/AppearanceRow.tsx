import { useState, type ReactNode } from 'react';
import { MenuSheet } from '@/components/layout/MenuSheet';
import type { IconName } from '@/components/ui/Icon';
import { TouchableListRow } from '@/components/ui/ListRow';
import { APPEARANCES, type Appearance } from '@/domain/preferences';
import type { ToneName } from '@/theme/colors';

const APPEARANCE_OPTIONS: Record<
  Appearance,
  { title: string; icon: IconName; tone: ToneName }
> = {
  system: { title: 'Same as phone', icon: 'phone-portrait', tone: 'gray' },
  light: { title: 'Light', icon: 'sunny', tone: 'amber' },
  dark: { title: 'Dark', icon: 'moon', tone: 'navy' },
};

interface AppearanceRowProps {
  value: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceRow({
  value,
  onChange,
}: AppearanceRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TouchableListRow
        title="Appearance"
        subtitle={APPEARANCE_OPTIONS[value].title}
        icon="moon"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title="Appearance"
          items={APPEARANCES.map(appearance => ({
            ...APPEARANCE_OPTIONS[appearance],
            isSelected: appearance === value,
            onPress: () => onChange(appearance),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
