import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** Holds null once the field has unmounted, which sends no blur event. */
export type FieldRef = RefObject<View | null>;

/** Tells a form's screen which field has the focus. Null outside such a screen. */
export const FormContext = createContext<
  ((field: FieldRef | null) => void) | null
>(null);
