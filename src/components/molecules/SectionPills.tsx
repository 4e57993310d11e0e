import { getSection, SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { PillGroup } from './PillGroup';

export function createSectionOption(sectionId: SectionId) {
  return {
    value: sectionId,
    label: sectionId,
    spokenLabel: `${sectionId}, ${getSection(sectionId).name}`,
  };
}

const OPTIONS = SECTION_IDS.map(createSectionOption);

export function SectionPills(props: {
  value: SectionId;
  onChange(sectionId: SectionId): void;
}) {
  return <PillGroup label="Section" options={OPTIONS} {...props} />;
}
