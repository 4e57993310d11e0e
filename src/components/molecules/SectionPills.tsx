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

interface Props {
  sectionIds?: readonly SectionId[];
  value: SectionId;
  onChange(sectionId: SectionId): void;
}

export function SectionPills({ sectionIds = SECTION_IDS, ...props }: Props) {
  return (
    <PillGroup
      label="Section"
      options={sectionIds.map(createSectionOption)}
      {...props}
    />
  );
}
