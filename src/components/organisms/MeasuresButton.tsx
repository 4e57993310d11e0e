import { useNavigation } from '@react-navigation/native';
import type { ArticleId } from '../../config/articles';
import { CircleQuestionMarkIcon } from '../../config/icons';
import { IconButton } from '../atoms/IconButton';

/** A header button that opens the article on a screen's figures. */
export function MeasuresButton({ articleId }: { articleId: ArticleId }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={CircleQuestionMarkIcon}
      label="How this is measured"
      onPress={() => navigation.navigate('Article', { articleId })}
    />
  );
}
