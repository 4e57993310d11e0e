import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { BulletList } from '../../components/molecules/BulletList';
import { ListRow } from '../../components/molecules/ListRow';
import { Message } from '../../components/molecules/Message';
import { PendingRecordScreen } from '../../components/templates/PendingRecordScreen';
import { Screen } from '../../components/templates/Screen';
import { LockIcon, RotateCcwIcon } from '../../config/icons';
import { MISTAKES_FAILURE } from '../../config/mistakePhrases';
import type { ScreenProps } from '../../config/routes';
import { SECTION_IDS } from '../../content/sections';
import { useStores } from '../../context/StoresContext';
import { useMistakes } from '../../hooks/useMistakes';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import { countDueOn } from '../../modules/mistakes/dueMistakes';
import { formatCount } from '../../utils/format';
import { SectionMistakes } from './components/SectionMistakes';
import { describeToday } from './helpers';

const TITLE = 'Mistakes';
const RULES = [
  'A question is due the day after it loses marks, or after you save it in a review.',
  'Get it right, and it returns in a week. Two right in a row clear it.',
  'Redos never change your skills or readiness.',
];

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>) {
  const { status } = useStoredRecord(useStores().mistakes.loadMistakes, null);
  const list = useMistakes();
  if (!list.isLoaded) {
    return (
      <PendingRecordScreen
        title={TITLE}
        status={status === 'failed' ? status : 'loading'}
        failure={MISTAKES_FAILURE}
      />
    );
  }
  const dueCount = countDueOn(list, list.today);
  const { title, text } = describeToday(list);
  return (
    <Screen
      title={TITLE}
      footer={
        dueCount > 0 && (
          <Button
            label={`Redo ${formatCount(dueCount, 'question')}`}
            shape="footer"
            onPress={() => navigation.navigate('Redo')}
          />
        )
      }
    >
      {list.mistakes.length === 0 ? (
        <Message
          icon={RotateCcwIcon}
          title="Nothing to redo"
          text="Questions that lose marks in a drill or a mock gather here, with any that you save."
        />
      ) : (
        <Card testID="mistakes-today" gap="xs" isHero>
          <Text role="heading" variant="hero" color="onHero">
            {title}
          </Text>
          <Text color="onHero">{text}</Text>
        </Card>
      )}
      {list.withheldCount > 0 && (
        <Banner
          message={`Hidden until your session in progress ends: ${formatCount(list.withheldCount, 'question')} from it.`}
        />
      )}
      {SECTION_IDS.map(sectionId => (
        <SectionMistakes key={sectionId} sectionId={sectionId} />
      ))}
      {list.lockedCount > 0 && (
        <Card>
          <ListRow
            leading={<IconTile icon={LockIcon} />}
            title={formatCount(list.lockedCount, 'Premium question')}
            subtitle="Kept for you to redo with Premium"
            onPress={() => navigation.navigate('Paywall', {})}
          />
        </Card>
      )}
      <Card title="How it works">
        <BulletList items={RULES} />
      </Card>
    </Screen>
  );
}
