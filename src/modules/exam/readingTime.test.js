import { bundledContent, CATALOGUE } from '../../content';
import { addReadingTime } from './readingTime';

const getTargets = questions =>
  questions.map(question => question.targetSeconds);

test('only the first question served on a stimulus gains its reading time', () => {
  const questions = [
    { stimulusId: 'a', targetSeconds: 20, readingSeconds: 25 },
    { stimulusId: 'a', targetSeconds: 22, readingSeconds: 25 },
    { stimulusId: 'b', targetSeconds: 50 },
  ];

  expect(getTargets(addReadingTime(questions))).toEqual([45, 22, 50]);
});

test('a bundled question served from the middle of a passage gains time to read it', async () => {
  const questions = await bundledContent.loadQuestions(['vr-author-11']);

  expect(addReadingTime(questions)[0].targetSeconds).toBeGreaterThan(
    questions[0].targetSeconds + 10,
  );
});

test('a whole paper keeps its targets', async () => {
  const questions = await bundledContent.loadQuestions(
    CATALOGUE.mocks[0].sections.flatMap(section => section.questionIds),
  );

  expect(getTargets(addReadingTime(questions))).toEqual(getTargets(questions));
});
