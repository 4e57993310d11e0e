import type { TrainerItem } from '../../modules/trainers/items';
import type { Round } from '../../modules/trainers/round';

function listSpokenParts(item: TrainerItem): string[] {
  switch (item.kind) {
    case 'calculator':
      return [item.stem, item.instruction];
    case 'choice':
      return [item.stem];
    case 'syllogism': {
      const { setting, premiseTexts } = item.scenario;
      return item.sharesStimulus
        ? [item.stem]
        : [setting.intro, `${premiseTexts.join('; ')}.`, item.stem];
    }
    case 'sentence':
      return item.sharesStimulus ? [item.stem] : ['New passage.', item.stem];
  }
}

/** What a screen reader says when an item appears. Null while there is none to answer. */
export function describeNewItem({
  item,
  phase,
  attempts,
}: Round): string | null {
  if (!item || phase !== 'item') {
    return null;
  }
  const text = listSpokenParts(item).join(' ');
  return attempts.at(-1)?.isCorrect ? `Right. ${text}` : text;
}
