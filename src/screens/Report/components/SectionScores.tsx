import { Column, Row } from '../../../components/atoms/Flex';
import { Meter } from '../../../components/atoms/Meter';
import { Text } from '../../../components/atoms/Text';
import { getSection } from '../../../content/sections';
import { useLayout } from '../../../hooks/useLayout';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { getMarkShare } from '../../../modules/reports/score';
import { createThemedStyles, sectionRoles, spacing } from '../../../theme';
import { formatScore } from '../../../utils/format';

/** Each section's score. A rule sets apart the section that is not in the total. */
export function SectionScores({
  outcome: { session, entry },
}: {
  outcome: SessionOutcome;
}) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  return (
    session.sections.length > 1 && (
      <Row wrap>
        {session.sections.map(({ sectionId }) => {
          const score = entry.sectionScores.find(
            sectionScore => sectionScore.sectionId === sectionId,
          );
          return (
            <Column
              key={sectionId}
              accessible
              gap="xs"
              style={[
                isTextLarge ? styles.halfCell : styles.cell,
                !getSection(sectionId).isInTotal && styles.separateCell,
              ]}
            >
              <Column gap="none">
                <Text variant="caption">{sectionId}</Text>
                <Text variant="captionBold" color="text">
                  {score ? formatScore(score) : 'Not sat'}
                </Text>
              </Column>
              <Meter
                fraction={score ? getMarkShare(score) : 0}
                color={sectionRoles[sectionId].mark}
              />
            </Column>
          );
        })}
      </Row>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, flexBasis: 0 },
  halfCell: { flexGrow: 1, flexBasis: '45%' },
  separateCell: {
    flexGrow: 1.15,
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
}));
