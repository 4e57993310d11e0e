import { Banner } from '../molecules/Banner';

interface Props {
  repeatCount: number;
  questionCount: number;
  /** True for the guess drill. */
  areRepeatsCounted?: boolean;
}

export function RepeatNotice({
  repeatCount,
  questionCount,
  areRepeatsCounted,
}: Props) {
  const effect = areRepeatsCounted
    ? 'They count here, because this drill measures only how you guess.'
    : 'Repeats are marked, but do not count towards your skills or readiness.';
  return (
    repeatCount > 0 && (
      <Banner
        message={`Repeat questions: ${repeatCount} of ${questionCount}. ${effect}`}
      />
    )
  );
}
