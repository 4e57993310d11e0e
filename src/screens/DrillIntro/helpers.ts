import type { SessionRules } from '../../modules/exam/sessionKinds';

/** Says what happens when the drill's time runs out. */
export function describeLateAnswers(
  { clock }: SessionRules,
  unseenCount: number,
): string {
  if (clock === 'deadline') {
    return 'The clock does not pause. When it runs out, the drill ends and anything unanswered is blank.';
  }
  return unseenCount > 0
    ? 'You can carry on when it runs out. Late answers are marked, but count as blank for your skills.'
    : 'You can carry on when it runs out, and late answers are still marked.';
}
