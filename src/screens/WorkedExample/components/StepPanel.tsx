import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { ScrollPane } from '../../../components/organisms/question/ScrollPane';
import { contentStyles } from '../../../components/templates/Screen';
import type { ExampleStep } from '../../../content/methods/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles, spacing } from '../../../theme';

export function StepPanel({
  title,
  step,
}: {
  title: string;
  step: ExampleStep;
}) {
  const styles = useStyles();
  useAnnouncement(`${title}. ${step.text}`);
  return (
    <ScrollPane
      testID="example-step"
      contentId={title}
      style={styles.panel}
      contentContainerStyle={[contentStyles.column, styles.content]}
    >
      <Text role="heading" variant="label" color="selected">
        {title}
      </Text>
      <Text color="text">{step.text}</Text>
      {step.keystrokes && (
        <Row gap="xs" wrap>
          {step.keystrokes.keys.split(' ').map((key, index) => (
            <Chip key={index} label={key} tone="primary" />
          ))}
          <Text variant="label">{`shows ${step.keystrokes.display}`}</Text>
        </Row>
      )}
    </ScrollPane>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '28%',
    borderTopWidth: 1,
    borderTopColor: colors.selected,
    backgroundColor: colors.selectedFill,
  },
  content: { gap: spacing.xs, paddingVertical: spacing.sm },
}));
