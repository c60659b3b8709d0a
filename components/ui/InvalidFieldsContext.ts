import { createContext } from 'react';
import type { View } from 'react-native';

/** The fields that currently show an error, collected for the enclosing `FormScrollView`. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);
