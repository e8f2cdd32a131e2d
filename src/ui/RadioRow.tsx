import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Omit<ListRowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress(): void;
}

/** One of several exclusive choices. `title` is its accessible name. */
export function RadioRow({ isSelected, onPress, ...contentProps }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={contentProps.title}
      aria-checked={isSelected}
      accessibilityHint={contentProps.subtitle}
      feedback="highlight"
      onPress={() => onPress()}
    >
      <ListRowContent
        {...contentProps}
        titleFont={isSelected ? 'bold' : 'medium'}
        trailing={isSelected && <Icon icon={CheckIcon} color="violet" />}
      />
    </Touchable>
  );
}
