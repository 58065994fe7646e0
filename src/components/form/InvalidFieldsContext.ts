import { createContext } from 'react';
import type { View } from 'react-native';

/** The views of the fields that show an error, so that the form can scroll to the first. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);
