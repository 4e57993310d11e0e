import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Text } from '../../../components/atoms/Text';
import { QuestionPanes } from '../../../components/organisms/question/QuestionPanes';
import { StimulusView } from '../../../components/organisms/question/StimulusView';
import { Premises } from '../../../components/organisms/trainers/Premises';
import { useLayout } from '../../../hooks/useLayout';
import type {
  ChoiceItem,
  SyllogismItem,
} from '../../../modules/trainers/items';
import { typography } from '../../../theme';
import { CentredPane } from './CentredPane';
import { LargeStem } from './LargeStem';
import { OptionPad } from './OptionPad';
import { StimulusBadge } from './StimulusBadge';

export function MentalMathsGame({ item }: { item: ChoiceItem }) {
  const { isTextLarge } = useLayout();
  return (
    <>
      <CentredPane contentId={item.id}>
        <Text variant={isTextLarge ? 'stem' : 'hero'} color="heading" isCentred>
          {item.stem}
        </Text>
      </CentredPane>
      <OptionPad options={item.options} />
    </>
  );
}

export function DataLookupGame({ item }: { item: ChoiceItem }) {
  const { paneContentWidth } = useLayout();
  return (
    <>
      <QuestionPanes
        question={{ id: item.id, stimulus: item }}
        stimulus={<StimulusView stimulus={item} width={paneContentWidth} />}
      >
        <Text variant="stem" color="heading">
          {item.stem}
        </Text>
      </QuestionPanes>
      <OptionPad options={item.options} isCompact />
    </>
  );
}

export function SyllogismGame({ item }: { item: SyllogismItem }) {
  return (
    <>
      <CentredPane contentId={item.scenario.premiseTexts.join()}>
        <Card gap="sm">
          <StimulusBadge noun="facts" isShared={item.sharesStimulus} />
          <Premises item={item} />
        </Card>
        <View style={styles.conclusion}>
          <LargeStem text={item.stem} />
        </View>
      </CentredPane>
      <OptionPad options={item.options} />
    </>
  );
}

const styles = StyleSheet.create({
  // Reserves four lines, so that the premises stay still between their conclusions.
  conclusion: {
    minHeight: 4 * typography.title.lineHeight,
    justifyContent: 'center',
  },
});
