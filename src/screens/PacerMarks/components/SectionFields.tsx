import { Card } from '../../../components/atoms/Card';
import { TextField } from '../../../components/molecules/TextField';
import { getPacerSectionName } from '../../../config/pacerLabels';
import type { useTextForm } from '../../../hooks/useTextForm';
import {
  getFieldName,
  hasFixedTotal,
  listEntryCheckpoints,
} from '../../../modules/pacer/entries';
import type { PacerSection } from '../../../modules/pacer/records';
import { formatClock } from '../../../utils/format';

interface Props extends Pick<ReturnType<typeof useTextForm>, 'getFieldProps'> {
  section: PacerSection;
  sectionIndex: number;
}

export function SectionFields({ section, sectionIndex, getFieldProps }: Props) {
  return (
    <Card testID="section-fields" title={getPacerSectionName(section)}>
      <TextField
        label={
          hasFixedTotal(section)
            ? `Raw marks, out of ${section.questionCount}`
            : 'Raw marks'
        }
        inputMode="decimal"
        isInline
        {...getFieldProps(getFieldName(sectionIndex, 'marks'))}
      />
      {!hasFixedTotal(section) && (
        <TextField
          label="Out of"
          inputMode="numeric"
          isInline
          {...getFieldProps(getFieldName(sectionIndex, 'marksAvailable'))}
        />
      )}
      <TextField
        label="Questions left blank"
        inputMode="numeric"
        isInline
        {...getFieldProps(getFieldName(sectionIndex, 'blankCount'))}
      />
      {listEntryCheckpoints(section).map(({ secondsLeft }) => (
        <TextField
          key={secondsLeft}
          label={`Your question with ${formatClock(secondsLeft)} left`}
          inputMode="numeric"
          isInline
          {...getFieldProps(getFieldName(sectionIndex, secondsLeft))}
        />
      ))}
    </Card>
  );
}
