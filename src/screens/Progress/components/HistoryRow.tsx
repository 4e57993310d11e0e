import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { ListRow } from '../../../components/molecules/ListRow';
import { contentStyles } from '../../../components/templates/Screen';
import { TrashIcon } from '../../../config/icons';
import { getRules } from '../../../modules/exam/sessionKinds';
import type { HistoryEntry } from '../../../modules/history/historyEntry';
import { getHeadlineScore } from '../../../modules/reports/score';
import { formatDateTime, formatScore } from '../../../utils/format';
import { getEntryStatusLabel, getEntryTitle } from '../helpers';
import { useStyles } from '../styles';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  entry: HistoryEntry;
  /** Shows a delete button, for those who cannot swipe. */
  isEditing: boolean;
  onOpen(entry: HistoryEntry): void;
  onDelete(entry: HistoryEntry): void;
}

export const HistoryRow = memo(function HistoryRowView({
  entry,
  isEditing,
  onOpen,
  onDelete,
}: Props) {
  const styles = useStyles();
  const title = getEntryTitle(entry);
  const date = formatDateTime(entry.endedAt);
  const statusLabel = getEntryStatusLabel(entry);
  const isWholeMock = !statusLabel && getRules(entry).player === 'mock';
  const handleDelete = useCallback(() => onDelete(entry), [entry, onDelete]);
  return (
    <View style={[contentStyles.column, styles.rowSlot]}>
      <SwipeToDelete onDelete={handleDelete}>
        <Row
          testID="history-row"
          gap="xs"
          style={[styles.row, isEditing && styles.editingRow]}
        >
          <Column fill>
            <ListRow
              title={title}
              subtitle={statusLabel ? `${statusLabel} · ${date}` : date}
              onPress={isEditing ? undefined : () => onOpen(entry)}
            >
              <Chip
                label={formatScore(getHeadlineScore(entry))}
                tone={isWholeMock ? 'brand' : 'neutral'}
              />
            </ListRow>
          </Column>
          {isEditing && (
            <IconButton
              icon={TrashIcon}
              label={`Delete ${title}, ${date}`}
              color="danger"
              onPress={handleDelete}
            />
          )}
        </Row>
      </SwipeToDelete>
    </View>
  );
});
