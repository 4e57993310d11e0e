import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { TypeChange } from '../../../components/organisms/questionTypes/TypeChange';
import { TypeStats } from '../../../components/organisms/questionTypes/TypeStats';
import { joinSentences } from '../../../config/findingPhrases';
import { SHARED_STIMULUS_NOUNS } from '../../../config/labels';
import type { TypeAssessment } from '../../../modules/questionTypes/typeAssessment';
import { formatCount } from '../../../utils/format';

export function FiguresCard({
  assessment: { sectionId, figures, figuresBeforeDrill },
}: {
  assessment: TypeAssessment;
}) {
  if (!figures) {
    return null;
  }
  const stimulusNoun = SHARED_STIMULUS_NOUNS[sectionId];
  return (
    <Card testID="type-figures" title="Your figures">
      <TypeStats figures={figures} valueVariant="title" />
      <Text variant="caption">
        {joinSentences(
          `From ${formatCount(figures.answerCount, 'new question')} that you worked on. Recent sessions count for more.`,
          stimulusNoun &&
            `Times leave out the first read of the ${stimulusNoun}.`,
        )}
      </Text>
      {figuresBeforeDrill && (
        <>
          <Text role="heading" variant="label" color="heading">
            Before and after your last drill
          </Text>
          <TypeChange before={figuresBeforeDrill} after={figures} />
        </>
      )}
    </Card>
  );
}
