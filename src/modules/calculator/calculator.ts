const MAX_DIGITS = 8;
/** The decimal digits that a double holds exactly. Any further digits are floating-point error. */
const SIGNIFICANT_DIGITS = 15;

type Operator = '+' | '−' | '×' | '÷';
type EntryKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.';
export type CalculatorKey =
  EntryKey | Operator | '=' | '+/−' | '√' | '%' | 'MRC' | 'M−' | 'M+' | 'ON/C';

interface Operation {
  operand: number;
  operator: Operator;
}

export interface CalculatorState {
  display: string;
  /** "typing": digits append. "value": a finished operand or result. "operator": no second operand yet. */
  phase: 'typing' | 'value' | 'operator' | 'error';
  /** The first operand and the operator, until the second operand is complete. */
  pending: Operation | null;
  /** What "=" applies to the display when nothing is pending. */
  constant: Operation | null;
  memory: number;
  lastKey: CalculatorKey | null;
}

export const INITIAL_CALCULATOR: CalculatorState = {
  display: '0',
  phase: 'value',
  pending: null,
  constant: null,
  memory: 0,
  lastKey: null,
};

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};

/** True for a digit or the decimal point. */
export function isEntryKey(key: CalculatorKey): boolean {
  return /^[\d.]$/.test(key);
}

/** False for an overflow, for infinity and for NaN. */
function isDisplayable(value: number): boolean {
  return (
    Number(Math.abs(value).toPrecision(SIGNIFICANT_DIGITS)) < 10 ** MAX_DIGITS
  );
}

/** Truncates to eight digits, after rounding away binary floating-point error. */
function formatValue(value: number): string {
  const integerDigitCount = String(Math.trunc(Math.abs(value))).length;
  const digits = Math.abs(value)
    .toFixed(SIGNIFICANT_DIGITS - integerDigitCount)
    .slice(0, MAX_DIGITS + 1)
    .replace(/\.?0*$/, '');
  return value < 0 && digits !== '0' ? `-${digits}` : digits;
}

function showValue(state: CalculatorState, value: number): CalculatorState {
  return isDisplayable(value)
    ? { ...state, display: formatValue(value), phase: 'value' }
    : { ...state, display: 'Error', phase: 'error' };
}

function evaluateOperation(
  left: number,
  operator: Operator,
  right: number,
): number {
  const result = OPERATIONS[operator](left, right);
  // A sum of displayed values has at most seven decimals; the rest is cancellation error.
  return operator === '+' || operator === '−'
    ? Number(result.toFixed(MAX_DIGITS - 1))
    : result;
}

function evaluatePending(
  state: CalculatorState,
  right = Number(state.display),
): CalculatorState {
  const { pending } = state;
  return showValue(
    { ...state, pending: null },
    pending
      ? evaluateOperation(pending.operand, pending.operator, right)
      : right,
  );
}

function appendEntry(state: CalculatorState, key: EntryKey): CalculatorState {
  const entry = state.phase === 'typing' ? state.display : '0';
  if (
    entry.replace(/\D/g, '').length >= MAX_DIGITS ||
    (key === '.' && entry.includes('.'))
  ) {
    return state;
  }
  return {
    ...state,
    display: `${entry}${key}`.replace(/^(-?)0(?=\d)/, '$1'),
    phase: 'typing',
  };
}

function applyOperator(
  state: CalculatorState,
  operator: Operator,
): CalculatorState {
  const evaluated = state.phase === 'operator' ? state : evaluatePending(state);
  return evaluated.phase === 'error'
    ? evaluated
    : {
        ...evaluated,
        phase: 'operator',
        pending: { operand: Number(evaluated.display), operator },
        constant: null,
      };
}

/** As on a TI-108, the constant is the first operand of ×, and the second of the other operators. */
function applyEquals(state: CalculatorState): CalculatorState {
  const { pending, constant } = state;
  const value = Number(state.display);
  if (pending) {
    return {
      ...evaluatePending(state),
      constant:
        pending.operator === '×' ? pending : { ...pending, operand: value },
    };
  }
  return showValue(
    state,
    constant
      ? evaluateOperation(value, constant.operator, constant.operand)
      : value,
  );
}

/** After + or −, the percentage is of the first operand: 200 + 10 % is 220. */
function applyPercent(state: CalculatorState): CalculatorState {
  const { pending } = state;
  const base =
    pending?.operator === '+' || pending?.operator === '−'
      ? pending.operand
      : 1;
  return evaluatePending(state, (base * Number(state.display)) / 100);
}

function toggleSign(state: CalculatorState): CalculatorState {
  if (state.phase !== 'typing') {
    return showValue(state, -Number(state.display));
  }
  return {
    ...state,
    display: state.display.startsWith('-')
      ? state.display.slice(1)
      : `-${state.display}`,
  };
}

/** Completes the pending operation, then adds the result to the memory or subtracts it. */
function updateMemory(
  state: CalculatorState,
  operator: '+' | '−',
): CalculatorState {
  const evaluated = evaluatePending(state);
  const memory = evaluateOperation(
    state.memory,
    operator,
    Number(evaluated.display),
  );
  return isDisplayable(memory)
    ? { ...evaluated, memory }
    : showValue(evaluated, memory);
}

function applyKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  switch (key) {
    case 'ON/C':
      return { ...INITIAL_CALCULATOR, memory: state.memory };
    case '+':
    case '−':
    case '×':
    case '÷':
      return applyOperator(state, key);
    case '=':
      return applyEquals(state);
    case '%':
      return applyPercent(state);
    case '√':
      return showValue(state, Math.sqrt(Number(state.display)));
    case '+/−':
      return toggleSign(state);
    case 'M+':
      return updateMemory(state, '+');
    case 'M−':
      return updateMemory(state, '−');
    case 'MRC':
      return state.lastKey === 'MRC'
        ? { ...state, memory: 0 }
        : showValue(state, state.memory);
    default:
      return appendEntry(state, key);
  }
}

/** Evaluates left to right. After an error, only ON/C has an effect. */
export function pressKey(
  state: CalculatorState,
  key: CalculatorKey,
): CalculatorState {
  return state.phase === 'error' && key !== 'ON/C'
    ? state
    : { ...applyKey(state, key), lastKey: key };
}

/** Returns the state after `keys`, from a calculator with a clear display and memory. */
export function pressKeys(keys: readonly CalculatorKey[]): CalculatorState {
  return keys.reduce(pressKey, INITIAL_CALCULATOR);
}
