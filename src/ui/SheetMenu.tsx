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
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
