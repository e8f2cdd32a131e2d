import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { motion } from '../../ui/tokens';

const FORM_ROUTE_NAMES = ['server-form', 'compose', 'mute-rule-form', 'import-newsrc/[serverId]'];

// A form is not a native modal, which would cover the app's sheets and toasts.
function selectAnimation(routeName: string, isMotionReduced: boolean) {
  if (isMotionReduced) return 'fade';
  return FORM_ROUTE_NAMES.includes(routeName) ? 'slide_from_bottom' : 'default';
}

/** A stack whose screens draw their own headers. */
export function StackLayout() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: selectAnimation(route.name, isMotionReduced),
        animationDuration: motion.pagingMs,
        // Since iOS 26 the back swipe starts anywhere by default, and competes with row swipes.
        fullScreenGestureEnabled: false,
      })}
    />
  );
}
