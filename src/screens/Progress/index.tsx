import { FlashList } from '@shopify/flash-list';
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/atoms/Flex';
import { Link } from '../../components/atoms/Link';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { Dialog } from '../../components/molecules/Dialog';
import { Message } from '../../components/molecules/Message';
import { MeasuresButton } from '../../components/organisms/MeasuresButton';
import { contentStyles, Screen } from '../../components/templates/Screen';
import { ClockIcon, TrashIcon } from '../../config/icons';
import { LIST_OVERRIDE_PROPS } from '../../config/lists';
import { RESULT_ROUTES, type ScreenProps } from '../../config/routes';
import { useStores } from '../../context/StoresContext';
import { useProgress } from '../../hooks/useStoreState';
import { getRules } from '../../modules/exam/sessionKinds';
import type { HistoryEntry } from '../../modules/history/historyEntry';
import {
  ACCURACY_SKILL_KEYS,
  BEHAVIOUR_SKILL_KEYS,
} from '../../modules/skills/skills';
import { HistoryRow } from './components/HistoryRow';
import { LossTrendCard } from './components/LossTrendCard';
import { SkillsCard } from './components/SkillsCard';
import { describeDeletion } from './helpers';
import { useStyles } from './styles';

const SUMMARY_CARDS = (
  <>
    <SkillsCard title="Sections" skillKeys={ACCURACY_SKILL_KEYS} />
    <SkillsCard title="Behaviours" skillKeys={BEHAVIOUR_SKILL_KEYS} />
    <LossTrendCard />
  </>
);

/** `children` trail the History heading. */
function ListHeader({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Column gap="md" style={[contentStyles.column, styles.header]}>
      {SUMMARY_CARDS}
      <Row>
        <Text role="heading" variant="title" color="heading" fill>
          History
        </Text>
        {children}
      </Row>
    </Column>
  );
}

const EMPTY_LIST = (
  <Message
    icon={ClockIcon}
    text="No sessions yet. Your drills and mocks will be listed here."
  />
);

const FAILURE_MESSAGES = {
  read: 'Your history couldn’t be read in full. Go back and try again.',
  deletion: 'That session couldn’t be deleted. Please try again.',
};

const getEntryKey = (entry: HistoryEntry) => entry.sessionId;

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>) {
  const { loadHistory, deleteSession } = useStores().progress;
  const { dismissNotices } = useStores().session;
  const { logger } = useStores();
  const { bottom } = useSafeAreaInsets();
  const entries = useProgress(progress => progress.entries);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [failure, setFailure] = useState<keyof typeof FAILURE_MESSAGES | null>(
    null,
  );

  // Home's notice of an ended session points here, so it has been acted on.
  useEffect(dismissNotices, [dismissNotices]);

  useEffect(() => {
    loadHistory().catch(error => {
      logger.logError('Reading the history failed', error);
      setFailure('read');
    });
  }, [loadHistory, logger]);

  function deleteEntry({ sessionId }: HistoryEntry) {
    setFailure(null);
    deleteSession(sessionId).then(dismissNotices, error => {
      logger.logError(`Deleting session "${sessionId}" failed`, error);
      setFailure('deletion');
    });
  }

  const openEntry = useCallback(
    (entry: HistoryEntry) =>
      navigation.navigate(RESULT_ROUTES[getRules(entry).player], {
        sessionId: entry.sessionId,
      }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: HistoryEntry }) => (
      <HistoryRow
        entry={item}
        isEditing={isEditing}
        onOpen={openEntry}
        onDelete={setEntryToDelete}
      />
    ),
    [isEditing, openEntry],
  );

  return (
    <Screen
      title="Progress"
      isScrollable={false}
      headerRight={<MeasuresButton articleId="measures" />}
    >
      {failure && (
        <Banner isFixed tone="danger" message={FAILURE_MESSAGES[failure]} />
      )}
      <FlashList
        testID="history-list"
        overrideProps={LIST_OVERRIDE_PROPS}
        data={newestFirst}
        keyExtractor={getEntryKey}
        renderItem={renderRow}
        ListHeaderComponent={
          <ListHeader>
            {entries.length > 0 && (
              <Link
                label={isEditing ? 'Done' : 'Edit'}
                onPress={() => setIsEditing(!isEditing)}
              />
            )}
          </ListHeader>
        }
        ListEmptyComponent={EMPTY_LIST}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
      {entryToDelete && (
        <Dialog
          icon={TrashIcon}
          isDestructive
          title="Delete this session?"
          message={describeDeletion(entryToDelete)}
          confirmLabel="Delete"
          onConfirm={() => deleteEntry(entryToDelete)}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </Screen>
  );
}
