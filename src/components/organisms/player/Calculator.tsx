import { useReducer } from 'react';
import {
  INITIAL_CALCULATOR,
  pressKey,
} from '../../../modules/calculator/calculator';
import { CalculatorPad } from './CalculatorPad';

/** Keeps its display and memory while closed. Remount it to clear them. */
export function Calculator({ isOpen }: { isOpen: boolean }) {
  const [state, dispatchKey] = useReducer(pressKey, INITIAL_CALCULATOR);
  return isOpen && <CalculatorPad state={state} onPressKey={dispatchKey} />;
}
