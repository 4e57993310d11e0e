import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { ListRow } from '../../../components/molecules/ListRow';
import { contentStyles } from '../../../components/templates/Screen';
import { TrashIcon } from '../../../config/icons';
import { describeItem, type HistoryItem } from '../historyItems';
import { useStyles } from '../styles';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  item: HistoryItem;
  /** Shows a delete button, for those who cannot swipe. */
  isEditing: boolean;
  onOpen(item: HistoryItem): void;
  onDelete(item: HistoryItem): void;
}

export const HistoryRow = memo(function HistoryRowView({
  item,
  isEditing,
  onOpen,
  onDelete,
}: Props) {
  const styles = useStyles();
  const { title, date, statusLabel, scoreLabel, isWholeMock } =
    describeItem(item);
  const handleDelete = useCallback(() => onDelete(item), [item, onDelete]);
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
              onPress={isEditing ? undefined : () => onOpen(item)}
            >
              <Chip
                label={scoreLabel}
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
