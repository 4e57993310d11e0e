import { FlashList } from '@shopify/flash-list';
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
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
import { getRules } from '../../modules/exam/sessionKinds';
import {
  ACCURACY_SKILL_KEYS,
  BEHAVIOUR_SKILL_KEYS,
} from '../../modules/skills/skills';
import { HistoryRow } from './components/HistoryRow';
import { LossTrendCard } from './components/LossTrendCard';
import { SkillsCard } from './components/SkillsCard';
import {
  describeItemDeletion,
  getItemId,
  type HistoryItem,
  isPacerPaper,
} from './historyItems';
import { useHistoryItems } from './hooks/useHistoryItems';
import { useStyles } from './styles';

/** Older rows are read once the list's end is within this many screens. */
const PRELOADED_SCREEN_COUNT = 2;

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

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>) {
  const { deleteSession } = useStores().progress;
  const { dismissNotices } = useStores().session;
  const { logger, pacer } = useStores();
  const { bottom } = useSafeAreaInsets();
  const { items, hasReadFailed, loadMore } = useHistoryItems();
  const [itemToDelete, setItemToDelete] = useState<HistoryItem | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);

  // Home's notice of an ended session points here, so it has been acted on.
  useEffect(dismissNotices, [dismissNotices]);

  function deleteItem(item: HistoryItem) {
    if (isPacerPaper(item)) {
      pacer.deletePaper(item.id);
      return;
    }
    const { sessionId } = item;
    setHasDeletionFailed(false);
    deleteSession(sessionId).then(dismissNotices, error => {
      logger.logError(`Deleting session "${sessionId}" failed`, error);
      setHasDeletionFailed(true);
    });
  }

  const openItem = useCallback(
    (item: HistoryItem) =>
      isPacerPaper(item)
        ? navigation.navigate('PacerResult', { paperId: item.id })
        : navigation.navigate(RESULT_ROUTES[getRules(item).player], {
            sessionId: item.sessionId,
          }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: HistoryItem }) => (
      <HistoryRow
        item={item}
        isEditing={isEditing}
        onOpen={openItem}
        onDelete={setItemToDelete}
      />
    ),
    [isEditing, openItem],
  );

  return (
    <Screen
      title="Progress"
      isScrollable={false}
      headerRight={<MeasuresButton articleId="measures" />}
    >
      {(hasDeletionFailed || hasReadFailed) && (
        <Banner
          isFixed
          tone="danger"
          message={FAILURE_MESSAGES[hasDeletionFailed ? 'deletion' : 'read']}
        />
      )}
      <FlashList
        testID="history-list"
        overrideProps={LIST_OVERRIDE_PROPS}
        data={items}
        keyExtractor={getItemId}
        renderItem={renderRow}
        onEndReached={loadMore}
        onEndReachedThreshold={PRELOADED_SCREEN_COUNT}
        ListHeaderComponent={
          <ListHeader>
            {items.length > 0 && (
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
      {itemToDelete && (
        <Dialog
          icon={TrashIcon}
          isDestructive
          title="Delete this session?"
          message={describeItemDeletion(itemToDelete)}
          confirmLabel="Delete"
          onConfirm={() => deleteItem(itemToDelete)}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </Screen>
  );
}
