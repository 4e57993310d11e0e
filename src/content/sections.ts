import { keyBy } from 'es-toolkit';
import sectionRecords from './examFormat.json';
import type { Section, SectionId } from './types';

export const SECTIONS: readonly Section[] = [
  ...(sectionRecords as Section[]),
].sort((a, b) => a.orderIndex - b.orderIndex);

export const SECTION_IDS = SECTIONS.map(section => section.id);

const sectionsById = keyBy(SECTIONS, section => section.id);

export function getSection(sectionId: SectionId): Section {
  return sectionsById[sectionId];
}

export function getMeanTargetSeconds(section: Section): number {
  return Math.round((section.minutes * 60) / section.questionCount);
}
