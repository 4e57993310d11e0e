import { Banner } from '../molecules/Banner';

interface Props {
  repeatCount: number;
  questionCount: number;
}

export function RepeatNotice({ repeatCount, questionCount }: Props) {
  return (
    repeatCount > 0 && (
      <Banner
        message={`Repeat questions: ${repeatCount} of ${questionCount}. Repeats are marked, but do not count towards your skills or readiness.`}
      />
    )
  );
}
