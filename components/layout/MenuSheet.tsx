import type { ReactNode } from 'react';
import type { ToneName } from '@/theme/colors';
import type { IconName } from '../ui/Icon';
import { TouchableListRow } from '../ui/ListRow';
import { SelectionMark } from '../ui/SelectionMark';
import { BottomSheet } from './BottomSheet';
import { SheetBody } from './SheetBody';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Makes the item a radio option. Omit it for an action. */
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** A sheet of actions or options. Pressing an item closes it. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      <SheetBody>
        {items.map(({ isSelected, onPress, ...rowProps }) => (
          <TouchableListRow
            key={rowProps.title}
            {...rowProps}
            role={isSelected === undefined ? 'button' : 'radio'}
            isChecked={isSelected}
            trailing={isSelected ? <SelectionMark isSelected /> : null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </SheetBody>
    </BottomSheet>
  );
}
