import type { Stimulus } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { useSessionState } from '../../../hooks/useStoreState';
import { isStimulusHidden } from '../../../modules/exam/drillFlow';
import {
  getCurrentQuestion,
  getFollowingQuestion,
} from '../../../modules/exam/selectors';
import { StimulusView } from '../question/StimulusView';
import { HiddenStimulus } from './HiddenStimulus';
import { Prerenderer } from './Prerenderer';

function getLayoutKey({ id, blocks }: Stimulus): string {
  return blocks.every(block => block.type === 'paragraph') ? 'paragraphs' : id;
}

export function LiveStimulus() {
  const currentStimulus = useSessionState(
    state => getCurrentQuestion(state).stimulus,
  );
  const followingStimulus = useSessionState(
    state => getFollowingQuestion(state)?.stimulus,
  );
  const isHidden = useSessionState(isStimulusHidden);
  const { paneContentWidth } = useLayout();
  const view = (
    <Prerenderer
      currentItem={currentStimulus}
      upcomingItem={followingStimulus}
      getLayoutKey={getLayoutKey}
      renderItem={stimulus => (
        <StimulusView stimulus={stimulus} width={paneContentWidth} />
      )}
    />
  );
  return isHidden ? <HiddenStimulus>{view}</HiddenStimulus> : view;
}
