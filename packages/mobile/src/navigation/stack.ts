// The stack that each role's navigator fills with its own screens.

import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

type AppStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging is what types useNavigation().
  interface RootNavigator extends AppStack {}
}

export function useStackOptions(): NativeStackNavigationOptions {
  const reducedMotion = useReducedMotion();
  return { headerShown: false, animation: reducedMotion ? 'none' : 'default' };
}
