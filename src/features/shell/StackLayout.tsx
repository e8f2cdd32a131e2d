import { Stack } from 'expo-router';
import { useTheme } from '../../ui/theme';

/** A stack whose screens draw their own headers. */
export function StackLayout() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
