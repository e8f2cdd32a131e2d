import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playLightHaptic } from './haptics';
import { Icon } from './Icon';
import { RowButton } from './RowButton';
import type { MenuItem } from './SheetMenu';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { createStyles } from './theme';
import { swipeDistances } from './tokens';

const ACTION_WIDTH = 72;

function RevealedAction({ label, icon, isDestructive, onPress }: MenuItem) {
  const styles = useStyles();
  const color = isDestructive ? 'onDanger' : 'text';
  return (
    <RowButton
      label={label}
      onPress={onPress}
      style={[styles.action, isDestructive && styles.destructive]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="badge" font="semibold" color={color} maxScale={CONTROL_MAX_SCALE}>
        {label}
      </Text>
    </RowButton>
  );
}

interface RevealRowProps {
  actions: MenuItem[];
  onReveal(): void;
  children: ReactNode;
}

/** A row that reveals buttons when it is swiped to the left. */
export function RevealRow({ actions, onReveal, children }: RevealRowProps) {
  const styles = useStyles();
  // Covered buttons are not mounted, so a screen reader or keyboard cannot reach them.
  const [isCovered, setIsCovered] = useState(true);
  const visibleActions = isCovered ? [] : actions;
  return (
    <Swipeable
      overshootRight={false}
      dragOffsetFromRightEdge={swipeDistances.activate}
      rightThreshold={swipeDistances.commit}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsCovered(false)}
      onSwipeableWillOpen={() => {
        playLightHaptic();
        setIsCovered(false);
        onReveal();
      }}
      onSwipeableClose={() => setIsCovered(true)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {visibleActions.map((action) => (
            <RevealedAction
              key={action.label}
              {...action}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
            />
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.raised,
  },
  destructive: { backgroundColor: colors.danger },
}));
