import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { SelectField } from '@/components/forms/SelectField';
import { useToday } from '@/contexts/TodayContext';
import { countDaysBetween, formatDate, type IsoDate } from '@/utils/isoDate';
import { DateSheet } from './DateSheet';

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function formatFieldDate(date: IsoDate, today: IsoDate): string {
  const dayName = DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)];
  return dayName ? `${dayName}, ${formatDate(date)}` : formatDate(date);
}

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, IsoDate>;
  label: string;
  isLabelHidden?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
}: DateFieldProps<Values, Output>): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        isLabelHidden={isLabelHidden}
        icon="calendar-outline"
        valueText={formatFieldDate(field.value, today)}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={label}
          value={field.value}
          onSelect={date => {
            field.onChange(date);
            // Validates at once in a form whose `mode` is 'onBlur'.
            field.onBlur();
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
