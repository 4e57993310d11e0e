import { HeaderTextButton } from '../../../components/organisms/player/PlayerHeader';
import { SHARED_STIMULUS_NOUNS } from '../../../config/labels';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import {
  countRemainingInSet,
  isDrillActionAllowed,
} from '../../../modules/exam/drillFlow';
import { getCurrentQuestion } from '../../../modules/exam/selectors';

/** Guesses and flags the rest of the current passage, data set or scenario. */
export function ParkSetButton() {
  const { dispatchEvent } = useStores().session;
  const questionCount = useSessionState(state =>
    isDrillActionAllowed(state, 'parkSet') ? countRemainingInSet(state) : 0,
  );
  const label = useSessionState(
    state =>
      `Park ${SHARED_STIMULUS_NOUNS[getCurrentQuestion(state).sectionId] ?? 'set'}`,
  );
  return (
    questionCount > 0 && (
      <HeaderTextButton
        label={label}
        aria-label={`${label}: guess and flag ${questionCount} questions`}
        onPress={() => dispatchEvent({ type: 'triage', action: 'parkSet' })}
      />
    )
  );
}
