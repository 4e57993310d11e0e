import { getSection, SECTIONS } from '../content/sections';
import type { PacerPaper, PacerSection } from '../modules/pacer/records';
import { formatCount, formatList } from '../utils/format';

export function getPacerSectionName({ sectionId }: PacerSection): string {
  return sectionId ? getSection(sectionId).name : 'Your own paper';
}

function describeContents({ kind, sections }: PacerPaper): string {
  if (kind === 'custom') {
    return formatCount(sections[0].questionCount, 'question');
  }
  return sections.length === SECTIONS.length
    ? 'whole test'
    : formatList(sections.map(section => section.sectionId!));
}

export function getPacerPaperTitle(paper: PacerPaper): string {
  return `Pacer: ${describeContents(paper)}`;
}
