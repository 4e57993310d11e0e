import { compact } from 'es-toolkit';
import { type ComponentRef, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { contentStyles } from '../../../components/templates/Screen';
import { FlagIcon } from '../../../config/icons';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useSessionState } from '../../../hooks/useStoreState';
import { getSectionResponses } from '../../../modules/exam/selectors';
import { MAX_FIXED_FONT_SCALE, useTheme } from '../../../theme';
import { getQuestionStatus, STATUS_CHIPS } from '../helpers';
import { useStyles } from '../styles';

/** How many cells' height stays in view above the current cell. */
const LEADING_CELL_COUNT = 3;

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
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToCell({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({
      y: Math.max(0, layout.y - LEADING_CELL_COUNT * layout.height),
      animated: false,
    });
  }

  return (
    <>
      <Column style={[contentStyles.column, styles.panelHeader]}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          <Text role="heading" variant="title" color="heading">
            Navigator
          </Text>
          <Row gap="compact" wrap>
            {(['answered', 'incomplete', 'unseen'] as const).map(status => (
              <Row key={status} gap="xs">
                <View
                  style={[styles.cell, styles.legendCell, styles[status]]}
                />
                <Text variant="caption">{STATUS_CHIPS[status].label}</Text>
              </Row>
            ))}
            <Row gap="xs">
              <FlagMark />
              <Text variant="caption">Flagged</Text>
            </Row>
          </Row>
        </MaxFontScaleContext>
      </Column>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[contentStyles.column, styles.grid]}
      >
        {responses.map((response, index) => {
          const status = getQuestionStatus(response);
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
              aria-label={compact(labelParts).join(', ')}
              onLayout={isCurrent ? scrollToCell : undefined}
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
      </ScrollView>
    </>
  );
}
