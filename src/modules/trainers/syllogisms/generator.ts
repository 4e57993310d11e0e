import { partition, upperFirst } from 'es-toolkit';
import type { ItemGenerator } from '../items';
import { type Rng, sampleBoolean, sampleItem, sampleItems } from '../random';
import type { Level } from '../trainers';
import { type Argument, ARGUMENTS_BY_LEVEL } from './arguments';
import { type Conclusion, listConclusions } from './conclusions';
import {
  createDiagram,
  describeFallacy,
  explainCounterExample,
  explainProof,
} from './explanations';
import { SETTINGS } from './settings';
import { isNegated, type Statement } from './statements';
import { describeStatement, PHRASINGS, type Scenario } from './wording';

/** A setting is not used again within this many items. */
const RECENT_ITEM_COUNT = 12;
/** The first level with double negatives, as in "no vase that is not blue". */
const DOUBLE_NEGATIVE_LEVEL = 3;

function sampleScenario(
  rng: Rng,
  level: Level,
  recentScenarios: Scenario[],
): Scenario {
  const argument = sampleItem(
    rng,
    ARGUMENTS_BY_LEVEL[level].filter(
      other => other !== recentScenarios.at(-1)?.argument,
    ),
  );
  const setting = sampleItem(
    rng,
    SETTINGS.filter(other =>
      recentScenarios.every(recent => recent.setting !== other),
    ),
  );
  const properties = sampleItems(
    rng,
    setting.properties,
    argument.terms.length,
  );
  const premiseTexts = argument.premises.map(premise =>
    describeStatement(
      { setting, properties },
      premise,
      sampleItem(rng, PHRASINGS[premise.quantifier]),
    ),
  );
  return { argument, setting, properties, premiseTexts, askedTopics: [] };
}

function listLevelConclusions(argument: Argument, level: Level): Conclusion[] {
  return listConclusions(argument).filter(
    ({ statement }) =>
      level >= DOUBLE_NEGATIVE_LEVEL || !isNegated(statement.subject),
  );
}

/**
 * Returns the unasked conclusions by key. Indirect ones come first for both keys alike, so that
 * a conclusion's terms do not give its key away.
 */
function listCandidates({ argument, askedTopics }: Scenario, level: Level) {
  const [valid, invalid] = partition(
    listLevelConclusions(argument, level),
    ({ evidence }) => evidence.follows,
  );
  const selectUnasked = (conclusions: Conclusion[], isIndirect: boolean) =>
    conclusions.filter(
      other =>
        other.isIndirect === isIndirect && !askedTopics.includes(other.topic),
    );
  const hasIndirect = selectUnasked(valid, true).length > 0;
  // Premises that do not link up are there to tempt an indirect conclusion.
  const isUnlinked =
    argument.premises.length > 1 && !valid.some(other => other.isIndirect);
  return {
    valid: selectUnasked(valid, hasIndirect),
    invalid: selectUnasked(invalid, hasIndirect || isUnlinked),
  };
}

function canContinue(scenario: Scenario, level: Level): boolean {
  const { valid, invalid } = listCandidates(scenario, level);
  const maxCount = scenario.argument.premises.length + 1;
  return (
    scenario.askedTopics.length < maxCount &&
    valid.length > 0 &&
    invalid.length > 0
  );
}

/** Ranks by the subject's negation, then the quantifier, then not adding a "not" that `template` lacks. */
function getSimilarity(candidate: Statement, template: Statement): number {
  const addsNegation =
    isNegated(candidate.predicate) && !isNegated(template.predicate);
  return (
    4 * Number(isNegated(candidate.subject) === isNegated(template.subject)) +
    2 * Number(candidate.quantifier === template.quantifier) +
    Number(!addsNegation)
  );
}

/** An invalid conclusion takes its shape from a valid one, so that its wording does not give its key away. */
function sampleConclusion(
  rng: Rng,
  level: Level,
  scenario: Scenario,
): Conclusion {
  const { valid, invalid } = listCandidates(scenario, level);
  if (sampleBoolean(rng)) {
    return sampleItem(rng, valid);
  }
  const otherValid = listLevelConclusions(
    sampleItem(rng, ARGUMENTS_BY_LEVEL[level]),
    level,
  ).filter(
    ({ evidence, isIndirect }) =>
      evidence.follows && isIndirect === valid[0].isIndirect,
  );
  // The same premises lend the shape of a reversal, and other premises that of an overstatement.
  const template = sampleItem(
    rng,
    otherValid.length > 0 && sampleBoolean(rng) ? otherValid : valid,
  );
  const similarities = invalid.map(({ statement }) =>
    getSimilarity(statement, template.statement),
  );
  const maxSimilarity = Math.max(...similarities);
  return sampleItem(
    rng,
    invalid.filter((_, index) => similarities[index] === maxSimilarity),
  );
}

/** As in the real test, one reading of the premises serves several conclusions. */
export const generateSyllogismItem: ItemGenerator = (
  rng,
  level,
  previousItems,
) => {
  const recentScenarios = previousItems
    .slice(-RECENT_ITEM_COUNT)
    .flatMap(item => (item.kind === 'syllogism' ? item.scenario : []));
  const lastScenario = recentScenarios.at(-1);
  const scenario =
    lastScenario && canContinue(lastScenario, level)
      ? lastScenario
      : sampleScenario(rng, level, recentScenarios);
  const { statement, topic, evidence } = sampleConclusion(rng, level, scenario);
  const premises = scenario.premiseTexts
    .map(text => `${upperFirst(text)}.`)
    .join(' ');
  const phrasing = sampleItem(rng, PHRASINGS[statement.quantifier]);
  return {
    kind: 'syllogism',
    id: `${premises} ${topic}`,
    form: statement.quantifier,
    blocks: [
      { type: 'paragraph', text: `${scenario.setting.intro} ${premises}` },
    ],
    sharesStimulus: scenario === lastScenario,
    stem: `Does it follow that ${describeStatement(scenario, statement, phrasing)}?`,
    scenario: { ...scenario, askedTopics: [...scenario.askedTopics, topic] },
    ...(evidence.follows
      ? {
          options: [{ text: 'Yes' }, { text: 'No' }],
          correctIndex: 0,
          explanation: explainProof(scenario, statement, evidence.proof),
        }
      : {
          options: [
            { text: 'Yes', mistake: describeFallacy(scenario, statement) },
            { text: 'No' },
          ],
          correctIndex: 1,
          explanation: explainCounterExample(
            scenario,
            statement,
            evidence.model,
          ),
          diagram: createDiagram(scenario, evidence.model),
        }),
  };
};
