import { round } from 'es-toolkit';
import { pressKeys } from '../../calculator/calculator';
import { sampleFormName } from '../forms';
import type { ItemGenerator } from '../items';
import { ARITHMETIC_CHAINS } from './arithmeticChains';
import { convertToKeys } from './keys';
import { MEMORY_CHAINS } from './memoryChains';
import { PERCENT_CHAINS } from './percentChains';

const FORMS = { ...ARITHMETIC_CHAINS, ...PERCENT_CHAINS, ...MEMORY_CHAINS };

export const generateCalculatorItem: ItemGenerator = (
  rng,
  level,
  previousItems,
) => {
  const form = sampleFormName(rng, FORMS, level, previousItems);
  const { stem, unit, steps, tip } = FORMS[form].create(rng, level);
  const keys = convertToKeys(steps);
  const value = Math.abs(Number(pressKeys(keys).display));
  const roundedValue = round(value, 2);
  return {
    kind: 'calculator',
    id: steps.join(' '),
    form,
    stem,
    instruction: unit.instruction,
    explanation: tip,
    value,
    valueText: `${roundedValue === value ? '' : 'about '}${unit.format(roundedValue)}`,
    keys,
  };
};
