import { EXTRA_TIME_NAMES } from '../../config/labels';
import {
  type TimeMultiplier,
  timeMultiplierSchema,
} from '../../modules/exam/records';
import { PillGroup } from '../molecules/PillGroup';

const OPTIONS = timeMultiplierSchema.options.map(value => ({
  value,
  label: EXTRA_TIME_NAMES[value],
}));

export function ExtraTimePills(props: {
  value: TimeMultiplier;
  onChange(timeMultiplier: TimeMultiplier): void;
}) {
  return <PillGroup label="Extra time" options={OPTIONS} {...props} />;
}
