import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Every screen draws its own header, which has a subtitle and the app's type. */
export const SCREEN_OPTIONS = { headerShown: false };
