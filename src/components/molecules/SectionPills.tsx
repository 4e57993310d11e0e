import { SECTIONS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { PillGroup } from './PillGroup';

const OPTIONS = SECTIONS.map(({ id, name }) => ({
  value: id,
  label: id,
  spokenLabel: `${id}, ${name}`,
}));

export function SectionPills(props: {
  value: SectionId;
  onChange(sectionId: SectionId): void;
}) {
  return <PillGroup label="Section" options={OPTIONS} {...props} />;
}
