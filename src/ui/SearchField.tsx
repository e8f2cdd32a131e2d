import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  trailing?: ReactNode;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, trailing, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      variant="standalone"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={MagnifyingGlassIcon} size={18} color="muted" />}
      trailing={
        <>
          {value !== '' && (
            <IconButton
              label="Clear text"
              icon={XCircleIcon}
              variant="plain"
              color="muted"
              weight="fill"
              onPress={() => onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
