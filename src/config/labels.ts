import { CATALOGUE } from '../content';
import type { QuestionType } from '../content/questionTypes';
import { getSection } from '../content/sections';
import type { MockKind, SectionId } from '../content/types';
import type { LossCause } from '../modules/exam/grading';
import type { TimeMultiplier } from '../modules/exam/records';
import type { SessionFormat } from '../modules/exam/sessionKinds';
import { BEHAVIOUR_MODES } from '../modules/planning/requests';
import type { Region } from '../modules/settings/settings';
import type { Readiness } from '../modules/skills/readiness';
import {
  getDisplayValue,
  getSkillSectionId,
  isAccuracySkillKey,
  isRated,
  RATED_EVIDENCE_COUNT,
  type SkillKey,
  type SkillScore,
} from '../modules/skills/skills';
import { formatCount, formatDuration } from '../utils/format';
import { BEHAVIOUR_DRILLS } from './behaviourDrills';
import {
  BookOpenIcon,
  CalculatorIcon,
  HeartHandshakeIcon,
  type Icon,
  PuzzleIcon,
} from './icons';
import { QUESTION_TYPE_NAMES } from './questionTypeNames';

export const SECTION_ICONS: Record<SectionId, Icon> = {
  VR: BookOpenIcon,
  DM: PuzzleIcon,
  QR: CalculatorIcon,
  SJ: HeartHandshakeIcon,
};

export const MOCK_NAMES: Record<MockKind, string> = {
  sprint: 'Sprint mock',
  full: 'Full mock',
  section: 'section paper',
};

export const BAND_NAMES: Record<Readiness['band'], string> = {
  notEnoughData: 'Not enough data',
  building: 'Building',
  close: 'Close',
  ready: 'Ready',
};

/** Decision Making's questions stand alone. */
export const SHARED_STIMULUS_NOUNS: Partial<Record<SectionId, string>> = {
  VR: 'passage',
  QR: 'data set',
  SJ: 'scenario',
};

export const LOSS_CAUSE_NAMES: Record<LossCause, string> = {
  time: 'Time',
  rushing: 'Rushing',
  accuracy: 'Accuracy',
};

/** Names both the skill and its chart, so that they are not taken for two measures. */
export const FATIGUE_PANEL_TITLE = 'Stamina: your fatigue line';

export const EXTRA_TIME_NAMES: Record<TimeMultiplier, string> = {
  1: 'Standard',
  1.25: '+25%',
  1.5: '+50%',
};

export function getNonAffiliationNotice(region: Region): string {
  const consortium =
    region === 'ANZ' ? 'UCAT ANZ Consortium' : 'UCAT Consortium';
  return `Pacemark is independent. It is not affiliated with or endorsed by the ${consortium}.`;
}

export function getSkillName(skillKey: SkillKey): string {
  return isAccuracySkillKey(skillKey)
    ? getSection(getSkillSectionId(skillKey)).name
    : BEHAVIOUR_DRILLS[BEHAVIOUR_MODES[skillKey]].skillName;
}

/** A paper's id is `<kind>-<number>`, followed by the section for a section paper. */
function getPaperTitle(kind: MockKind, paperId: string): string {
  const [, number, section = ''] = paperId.split('-');
  return `${section.toUpperCase()} ${MOCK_NAMES[kind]} ${number}`.trim();
}

export function getSessionTitle(
  session: SessionFormat & { templateOrPackId: string },
): string {
  const { templateOrPackId } = session;
  if (session.type !== 'drill') {
    return getPaperTitle(session.type, templateOrPackId);
  }
  switch (session.drillMode) {
    case 'pack':
      return (
        CATALOGUE.packs.find(pack => pack.id === templateOrPackId)?.title ??
        'Drill'
      );
    case 'type':
      return QUESTION_TYPE_NAMES[templateOrPackId as QuestionType];
    case 'review':
      return 'Your wrong answers';
    default:
      return BEHAVIOUR_DRILLS[session.drillMode].title;
  }
}

export function describePlanSize(size: {
  questionCount: number;
  durationSeconds: number;
}): string {
  return `${formatCount(size.questionCount, 'question')} · ${formatDuration(size.durationSeconds)}`;
}

export function describeQuestionCounts(
  questionCount: number,
  unseenCount: number,
): string {
  return `${formatCount(questionCount, 'question')} · ${unseenCount} new`;
}

export function describeSkill(skill: SkillScore): string {
  return isRated(skill)
    ? `Skill ${getDisplayValue(skill)}`
    : `Unrated · ${skill.evidenceCount} of ${RATED_EVIDENCE_COUNT}`;
}
