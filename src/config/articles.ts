import { GRACE_DAYS } from '../modules/access/entitlement';
import { SEEN_DAY_COUNT } from '../modules/history/seenLog';
import { MIN_TESTED_ANSWER_COUNT } from '../modules/questionTypes/faults';
import { HALF_LIFE_ANSWER_COUNT } from '../modules/questionTypes/typeRecords';
import { CLOSE_THRESHOLD, READY_THRESHOLD } from '../modules/skills/readiness';
import { RATED_EVIDENCE_COUNT } from '../modules/skills/skills';

export type ArticleId =
  'measures' | 'questionTypes' | 'questions' | 'terms' | 'privacy';

interface Article {
  title: string;
  /** Paragraphs, keyed by heading. */
  parts: Record<string, string>;
  /** Ends with the publisher's details, once they are set. */
  namesPublisher?: boolean;
}

export const ARTICLES: Record<ArticleId, Article> = {
  measures: {
    title: 'How this is measured',
    parts: {
      Readiness: `Your band follows the lowest of your four section skills and your pace: Building below ${CLOSE_THRESHOLD}, Close from ${CLOSE_THRESHOLD}, and Ready from ${READY_THRESHOLD}. It needs one finished sprint or full mock, and all four sections rated. It describes your practice here, and is not a forecast of your result.`,
      'The trend arrow':
        'It compares that lowest skill with three counted sessions ago. It stays level within 2 points, and until there is an earlier band to compare.',
      'How a skill moves': `A skill starts at 50, and is rated after ${RATED_EVIDENCE_COUNT} questions. Each session moves it part of the way towards that result: a tenth of the way for 10 questions, and three tenths at most. So even perfect scores take a few sessions to show.`,
      'What counts': `Only new questions, so that remembered answers cannot lift your band. A question is new again ${SEEN_DAY_COUNT} days after you last saw it. If you end a session early, the questions that you saw count. A session left unfinished for 24 hours keeps its marks, but moves no skill.`,
      'Section skills':
        'The share of questions that you get right. A partly right answer can count as half, and a blank counts as wrong.',
      'Parked questions':
        'Guess, flag and move on, in either order, and the question is parked. So is one that you skip and answer later. You can park a quarter of a section, or one whole passage or data set, at no cost to your pace.',
      Checkpoints:
        'They spread nine tenths of a section’s time over its questions, in round figures. You meet one by moving on from that many questions, less than 15 seconds late. You meet the sweep by ending with no blanks.',
      'Lost marks':
        'A lost mark goes to time if the question was blank or answered in the last 10% of the section, to rushing if you gave it under half its target time, and otherwise to accuracy. Time and rushing losses on parked questions are planned.',
      Pace: 'Start at 100, and lose 3 for every 1% lost to time or rushing that was not planned. A quick right answer costs nothing.',
      Triage:
        'How often you made a good call: you got the question right, or parked it, within one and a half times its target. A lucky instant guess is not one.',
      'Guess discipline':
        'The share of your guesses that were planned, with a flag or a skip. A guess is an almost instant answer, or a hurried one in the last 10% of a section. The guess drill moves only this skill. There, repeats count too, and a blank is an unplanned guess.',
      Stamina:
        'How well your accuracy holds from the first quarter of a sprint, full mock or stamina drill to the last. A report’s fatigue line draws all four. Quarters also differ because sections do, so a report says that you fade only if your latest full mocks show a clear drop against your own usual level.',
      'A drill’s time budget':
        'It is the total of the questions’ target times. An answer after it keeps its marks, but counts as blank for your skills. Time away from a paused drill uses the budget too, up to the target of the question that you left.',
    },
  },
  questionTypes: {
    title: 'How types are measured',
    parts: {
      'Answers counted':
        'New questions that you worked on, even if you gave up or answered after a drill’s budget. Instant guesses, questions parked without work and those that you never reached say nothing about a type, so they are left out. Your section skill does count them, so it can be lower.',
      'Recent answers matter most': `An answer counts half as much once you have given ${HALF_LIFE_ANSWER_COUNT} more of its type, so the figures move when you improve.`,
      Time: 'Your average for one question, beside its target. The first read of a shared passage, data set or scenario is left out, so that no type looks slow because it came first.',
      'Marks a minute':
        'The marks that a type earns you for each minute that you spend on it. Five-statement questions carry two marks, so they often pay best.',
      'Weak and slow': `Weak means clearly less accurate than the rest of the section. Slow means clearly over target. Either needs at least ${MIN_TESTED_ANSWER_COUNT} answers, and a gap that chance would rarely give. Until then, it is too early to tell.`,
      'Your order of attack':
        'Once a type clearly earns fewer marks a minute than the rest, it goes last: guess, flag, and come back if there is time. Only one type goes last, as there is no time to come back to more. Your next mock’s report says whether you followed the order. Situational Judgement is always best done as it comes.',
    },
  },
  questions: {
    title: 'How the questions were made',
    parts: {
      'Model-written':
        'An AI language model wrote every passage, puzzle, data set and scenario for Pacemark. None is taken from the real test or from a publisher. They are practice material, so do not take what they say as fact.',
      'Model-checked':
        'A model then solved every question without seeing its answer or explanation, and each disputed question was rewritten and solved again. Numerical answers are also checked by calculation. No person has reviewed the questions, so mistakes can remain.',
      'Not calibrated on candidates':
        'Difficulty and target times are estimates, and Situational Judgement answers are a model’s judgement. That is why Pacemark shows raw marks only. Use the official practice materials as well.',
    },
  },
  terms: {
    title: 'Terms of use',
    namesPublisher: true,
    parts: {
      'What Pacemark is':
        'A practice tool for your personal study. It does not promise any test result or offer of a place, and its scenarios are not medical or professional advice. Please do not copy or resell its questions.',
      'Free and Premium':
        'These are free: the tasters, one sprint mock with its score and pacing curve, method cards, checkpoints, the pacer’s clock, the calculator and mental maths trainers, and redoing mistakes from free questions. Premium unlocks the rest.',
      Paying:
        'Your app store takes the payment, at the price shown before you confirm, and its terms and refund rules apply.',
      Renewal:
        'The monthly plan renews each month until you cancel it in your app store’s subscription settings. A free trial becomes a paid month unless you cancel at least 24 hours before it ends. Deleting the app does not cancel it. The 3-month and lifetime plans are single payments and do not renew.',
      'Changing plan':
        'Buying another plan does not cancel the monthly one, so cancel it yourself to avoid paying twice. A further 3 months is added to the end of your current 3 months. Lifetime starts at once, and unused time on another plan is not refunded. Settings links to your app store’s subscription page.',
      'Offline use': `If the store cannot be reached, Premium keeps working for ${GRACE_DAYS} days after the end of the last period that the store confirmed. Lifetime does not expire.`,
      'Mistakes and your rights':
        'The questions are model-written and model-checked, and may contain errors. The real test can change, so check its format with the official source. Nothing here limits your rights under consumer law.',
    },
  },
  privacy: {
    title: 'Privacy',
    namesPublisher: true,
    parts: {
      'Nothing is collected':
        'Pacemark has no account, server, analytics, advertising or crash reporting. Its developer receives no data about you from the app.',
      'What stays on your phone':
        'Your settings, answers, timings, reports, skills and Premium status are stored on this phone only. They are left out of backups, so they do not move to a new phone.',
      Purchases:
        'The only thing that the app contacts is your app store, to show prices and to buy, restore or check Premium. The store’s own privacy policy covers that. Pacemark never sees your payment details.',
      Reminders:
        'The daily reminder is scheduled on your phone. No server sends it.',
      'Deleting your data':
        'Delete one session in Progress, or use “Reset all progress” in Settings. Uninstalling the app removes everything.',
    },
  },
};
