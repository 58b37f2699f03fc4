import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ScrollingChipRow } from '@/components/ui/ChipRow';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import type { PlantTabName } from '@/navigation/routes';
import { formatNumber } from '@/utils/numberFormat';

const TABS: { name: PlantTabName; label: string }[] = [
  { name: 'checkIns', label: 'Check-ins' },
  { name: 'photos', label: 'Photos' },
  { name: 'harvests', label: 'Harvests' },
];

interface PlantTabsProps {
  plantId: string;
  activeTab: PlantTabName;
  onChange: (tab: PlantTabName) => void;
}

export function PlantTabs({
  plantId,
  activeTab,
  onChange,
}: PlantTabsProps): ReactNode {
  const { data: counts } = useRecordCounts(plantId);
  return (
    <ScrollingChipRow>
      {TABS.map(({ name, label }) => (
        <Chip
          key={name}
          role="tab"
          label={
            counts?.[name] ? `${label} ${formatNumber(counts[name])}` : label
          }
          isSelected={name === activeTab}
          onPress={() => onChange(name)}
        />
      ))}
    </ScrollingChipRow>
  );
}
