import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';

/**
 * Returns a function that is false once the enclosing screen has lost the focus. A screen receives
 * touches during its transition, so the second tap of a double tap would otherwise navigate again.
 */
export function useFocusGuard(): () => boolean {
  const navigation = use(NavigationContext);
  return () => navigation?.isFocused() ?? true;
}
