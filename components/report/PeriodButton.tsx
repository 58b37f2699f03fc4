import { useState, type ReactNode } from 'react';
import { MenuSheet } from '@/components/layout/MenuSheet';
import { Chip } from '@/components/ui/Chip';
import { getPeriodLabel, type ReportPeriod } from '@/domain/reportPeriod';

interface PeriodButtonProps {
  periods: readonly ReportPeriod[];
  value: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodButton({
  periods,
  value,
  onChange,
}: PeriodButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={value === 'last12Months' ? '12 months' : getPeriodLabel(value)}
        isSelected
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title="Period"
          subtitle="By harvest date"
          items={periods.map(period => ({
            title: getPeriodLabel(period),
            icon: typeof period === 'number' ? 'calendar' : 'time',
            isSelected: period === value,
            onPress: () => onChange(period),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
