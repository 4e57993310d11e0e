import { omit } from 'es-toolkit';
import { LockedPanels } from '../../../components/organisms/LockedPanels';
import { FATIGUE_PANEL_TITLE } from '../../../config/labels';

/** What each panel of the full report would tell, by its title. */
const PANEL_DESCRIPTIONS = {
  'Where your marks went':
    'How many marks you lost to the clock, to rushing and to method.',
  'Time on each question':
    'Which questions drained your time, and whether they earned it back.',
  'Guess discipline':
    'Whether you guessed by choice, or because the clock forced you to.',
  [FATIGUE_PANEL_TITLE]:
    'Whether your accuracy held from the first quarter to the last.',
  'Your next action':
    'The habit that cost you most in this paper, and the drill that trains it.',
};

/** `hasFatigue` is false for a one-section paper, whose full report has no such panel. */
export function LockedCoaching({ hasFatigue }: { hasFatigue: boolean }) {
  return (
    <LockedPanels
      testID="locked-coaching"
      title="The rest of this report"
      text="Premium shows where your time and marks went, and what to practise next, for this paper and every later one."
      buttonLabel="Unlock the full report"
      descriptions={
        hasFatigue
          ? PANEL_DESCRIPTIONS
          : omit(PANEL_DESCRIPTIONS, [FATIGUE_PANEL_TITLE])
      }
    />
  );
}
