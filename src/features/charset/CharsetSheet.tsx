import type { ReactNode } from 'react';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import { CHARSET_CHOICES } from './charsetChoices';

interface CharsetSheetProps {
  subtitle: string;
  selectedCharset: string;
  /** Sample text by charset. */
  previews?: Record<string, string>;
  onSelect(charset: string): void;
  onClose(): void;
  /** Shown above the choices. */
  children?: ReactNode;
}

export function CharsetSheet(props: CharsetSheetProps) {
  const { subtitle, selectedCharset, previews, onSelect, onClose, children } = props;
  return (
    <Sheet title="Character set" subtitle={subtitle} onClose={onClose}>
      {children}
      {CHARSET_CHOICES.map(({ charset, label }) => (
        <RadioRow
          key={charset}
          title={label}
          subtitle={previews?.[charset]}
          maxLineCount={previews && 1}
          isSelected={charset === selectedCharset}
          onPress={() => {
            onClose();
            onSelect(charset);
          }}
        />
      ))}
    </Sheet>
  );
}
