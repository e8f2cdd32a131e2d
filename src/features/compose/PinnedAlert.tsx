import type { ComponentProps } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { InlineAlert } from '../../ui/InlineAlert';
import { Toolbar } from '../../ui/Screen';

/** An alert that does not scroll. It shrinks to its title while the keyboard needs the room. */
export function PinnedAlert({ message, ...alertProps }: ComponentProps<typeof InlineAlert>) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Toolbar>
      <InlineAlert
        {...alertProps}
        message={isKeyboardVisible ? undefined : message}
        isCompact={isKeyboardVisible}
      />
    </Toolbar>
  );
}
