import { HandSwipeLeftIcon } from 'phosphor-react-native/src/icons/HandSwipeLeft';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../../ui/Icon';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRunAction } from '../errors/useRunAction';
import { dismissHint, type HintId } from './hintActions';

const HINT_TEXTS: Record<HintId, string> = {
  serverRow: 'Swipe a server left to edit or delete it',
  threadRow: 'Swipe a thread to show or hide replies',
  headerCard: 'Swipe the header for the next or previous message',
};

/**
 * Teaches a swipe until the user taps Got it or the swipe's handler runs dismissHint. After
 * dismissHint, a mounted hint stays, so that the layout does not shift during a gesture.
 */
export function SwipeHint({ hintId, style }: { hintId: HintId; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const runAction = useRunAction();
  const isDismissed = useAppSelector((state) => state.settings.dismissedHints.includes(hintId));
  const [isVisible, setIsVisible] = useState(!isDismissed);

  function closeHint() {
    setIsVisible(false);
    void runAction(dismissHint(hintId));
  }

  if (!isVisible) return null;
  return (
    <View style={[styles.hint, style]}>
      <Icon icon={HandSwipeLeftIcon} size={18} color="violet" />
      <Text variant="metadata" color="violet" maxScale={CONTROL_MAX_SCALE} style={styles.text}>
        {HINT_TEXTS[hintId]}
      </Text>
      <Touchable onPress={closeHint} style={styles.button}>
        <Text variant="metadata" font="bold" color="violet" maxScale={CONTROL_MAX_SCALE}>
          Got it
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.violetTint,
  },
  text: { flex: 1, paddingVertical: 6, paddingLeft: 8 },
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
}));
