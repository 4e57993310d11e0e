import { orderBy } from 'es-toolkit';
import { getTypeSectionId, QUESTION_TYPES } from '../../content/questionTypes';
import { WEEK_DAY_COUNT } from '../../utils/time';
import type { PracticeContext } from '../planning/practiceContext';
import { assessType } from '../questionTypes/typeAssessment';
import { findWeakSection } from '../skills/weakness';
import type { TrainerProgress } from '../trainers/progress';
import { TRAINER_BY_QUESTION_TYPE, type TrainerId } from '../trainers/trainers';
import { countDaysSince } from './days';
import type { ItemOfKind } from './planItems';

export type TrainerChoice = Pick<
  ItemOfKind<'trainer'>,
  'trainerId' | 'slowType' | 'weakSectionId'
>;
export type TrainerDates = Partial<Record<TrainerId, string>>;

/** Lists the unlocked trainers, each with any weakness that it helps. The analysis of types is Premium. */
export function listTrainerChoices({
  access,
  summary,
}: PracticeContext): TrainerChoice[] {
  const weakSectionId = findWeakSection(summary.skills);
  return access.unlockedTrainerIds.map(trainerId => {
    const types = QUESTION_TYPES.filter(
      type => TRAINER_BY_QUESTION_TYPE[type] === trainerId,
    );
    const slowType = types.find(
      type =>
        access.isPremium && assessType(summary.typeRecords, type).trainerId,
    );
    return {
      trainerId,
      slowType: slowType ?? null,
      weakSectionId: types.some(
        type => getTypeSectionId(type) === weakSectionId,
      )
        ? weakSectionId
        : null,
    };
  });
}

/** Returns when each trainer was last played before `today`, within the latest week of play. */
export function getTrainerDates(
  { days }: TrainerProgress,
  today: string,
): TrainerDates {
  return Object.fromEntries(
    days
      .filter(({ date }) => date < today)
      .slice(-WEEK_DAY_COUNT)
      .flatMap(({ date, trainerIds }) =>
        trainerIds.map(trainerId => [trainerId, date]),
      ),
  );
}

function getWeight({ slowType, weakSectionId }: TrainerChoice): number {
  if (slowType) {
    return 3;
  }
  return weakSectionId ? 2 : 1;
}

/** The trainers take turns. One that helps a weakness comes first, and returns sooner. */
export function rankTrainers(
  choices: readonly TrainerChoice[],
  lastDates: TrainerDates,
  date: string,
): TrainerChoice[] {
  const countIdleDays = ({ trainerId }: TrainerChoice) =>
    Math.min(
      WEEK_DAY_COUNT,
      countDaysSince(lastDates[trainerId] ?? null, date),
    );
  return orderBy(
    choices,
    [choice => getWeight(choice) * countIdleDays(choice)],
    ['desc'],
  );
}
