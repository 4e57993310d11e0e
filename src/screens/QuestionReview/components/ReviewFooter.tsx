import { StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { PreviousButton } from '../../../components/molecules/PreviousButton';
import { LayoutGridIcon } from '../../../config/icons';
import { useTheme } from '../../../theme';

interface Props {
  index: number;
  questionCount: number;
  onIndexChange(index: number): void;
  onOpenMap(): void;
}

export function ReviewFooter({
  index,
  questionCount,
  onIndexChange,
  onOpenMap,
}: Props) {
  const { colors } = useTheme();
  return (
    <>
      <PreviousButton
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Touchable onPress={onOpenMap} style={styles.mapButton}>
        <Row gap="xs">
          <LayoutGridIcon size={16} color={colors.action} />
          <Text variant="label" color="action">
            Map
          </Text>
        </Row>
        <Text
          testID="review-position"
          variant="captionBold"
        >{`${index + 1} of ${questionCount}`}</Text>
      </Touchable>
      <Button
        label="Next"
        shape="footer"
        isRepeatable
        disabled={index === questionCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mapButton: { flex: 1, alignItems: 'center' },
});
