import { useRef } from 'react';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): void;
}

interface SheetMenuProps extends Omit<SheetProps, 'children'> {
  /** False entries are left out, so an item can be written as `condition && { … }`. */
  items: (MenuItem | false)[];
}

export function SheetMenu({ items, ...sheetProps }: SheetMenuProps) {
  // The items still receive touches while the sheet slides away.
  const hasSelectedRef = useRef(false);

  function selectItem(onPress: MenuItem['onPress']) {
    if (hasSelectedRef.current) return;
    hasSelectedRef.current = true;
    sheetProps.onClose();
    onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {items
        .filter((item) => item !== false)
        .map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'red' : 'text'}
            leading={<Icon icon={icon} color={isDestructive ? 'red' : 'muted'} />}
            trailing={null}
            onPress={() => selectItem(onPress)}
          />
        ))}
    </Sheet>
  );
}
