import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** Typed navigation for any component, one inside a sheet included. */
export function useStackNavigation(): NavigationProp<StackRoutes> {
  return useNavigation<NavigationProp<StackRoutes>>();
}
