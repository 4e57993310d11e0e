import { getSection, SECTION_IDS } from '../../../content/sections';
import type { SectionId } from '../../../content/types';
import { formatList } from '../../../utils/format';

export function nameSection({ sectionId }: { sectionId: SectionId }): string {
  return getSection(sectionId).name;
}

/** Names one section in full, and several by their initials. */
export function nameSections(sectionIds: readonly SectionId[]): string {
  if (sectionIds.length === SECTION_IDS.length) {
    return 'every section';
  }
  return sectionIds.length === 1
    ? getSection(sectionIds[0]).name
    : formatList(sectionIds);
}
