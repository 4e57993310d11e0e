import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { ScrollingContent } from '../../../components/templates/Screen';
import { FlagIcon } from '../../../config/icons';
import { useSessionState } from '../../../hooks/useStoreState';
import {
  getResponseStatus,
  getSectionResponses,
} from '../../../modules/exam/selectors';
import { useTheme } from '../../../theme';
import { STATUS_CHIPS } from '../helpers';
import { useStyles } from '../styles';

function FlagMark() {
  const { colors } = useTheme();
  return <FlagIcon size={14} color={colors.warning} fill={colors.warning} />;
}

export function NavigatorGrid({
  onOpenQuestion,
}: {
  onOpenQuestion(index: number): void;
}) {
  const styles = useStyles();
  const responses = useSessionState(useShallow(getSectionResponses));
  const currentIndex = useSessionState(state => state.session.currentIndex);
  return (
    <ScrollingContent>
      <Text role="heading" variant="title" color="heading">
        Navigator
      </Text>
      <Row gap="compact" wrap>
        {(['answered', 'incomplete', 'unseen'] as const).map(status => (
          <Row key={status} gap="xs">
            <View style={[styles.cell, styles.legendCell, styles[status]]} />
            <Text variant="caption">{STATUS_CHIPS[status].label}</Text>
          </Row>
        ))}
        <Row gap="xs">
          <FlagMark />
          <Text variant="caption">Flagged</Text>
        </Row>
      </Row>
      <Row wrap>
        {responses.map((response, index) => {
          const status = getResponseStatus(response);
          const isCurrent = response.orderInSession === currentIndex;
          const labelParts = [
            `Question ${index + 1}`,
            STATUS_CHIPS[status].label,
            response.flagged && 'Flagged',
            isCurrent && 'Current',
          ];
          return (
            <Touchable
              key={response.questionId}
              aria-label={labelParts.filter(Boolean).join(', ')}
              onPress={() => onOpenQuestion(response.orderInSession)}
              style={[
                styles.cell,
                styles[status],
                isCurrent && styles.currentCell,
              ]}
            >
              <Text
                variant="cardTitle"
                color={status === 'answered' ? 'onPrimary' : 'text'}
              >
                {index + 1}
              </Text>
              {response.flagged && (
                <View style={styles.flagBadge}>
                  <FlagMark />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </ScrollingContent>
  );
}
