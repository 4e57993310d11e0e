import { useNavigation } from '@react-navigation/native';
import { DeferredContent } from '../../../components/atoms/DeferredContent';
import { Row } from '../../../components/atoms/Flex';
import { Link } from '../../../components/atoms/Link';
import { ARTICLES } from '../../../config/articles';
import { CATALOGUE } from '../../../content';
import { COACHING_ROWS, listPracticeRows } from '../comparison';
import { useStyles } from '../styles';
import { ComparisonCard } from './ComparisonCard';

const ARTICLE_IDS = ['terms', 'privacy', 'questions'] as const;

export function PremiumDetails() {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <DeferredContent>
      <ComparisonCard title="Coaching" rows={COACHING_ROWS} />
      <ComparisonCard title="Practice" rows={listPracticeRows(CATALOGUE)} />
      <Row gap="none" wrap style={styles.links}>
        {ARTICLE_IDS.map(articleId => (
          <Link
            key={articleId}
            label={ARTICLES[articleId].title}
            onPress={() => navigation.navigate('Article', { articleId })}
          />
        ))}
      </Row>
    </DeferredContent>
  );
}
