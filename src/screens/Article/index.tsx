import { Card } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { Screen } from '../../components/templates/Screen';
import { ARTICLES } from '../../config/articles';
import { PUBLISHER } from '../../config/publisher';
import type { ScreenProps } from '../../config/routes';
import { PublisherCard } from './components/PublisherCard';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { title, parts, namesPublisher } = ARTICLES[route.params.articleId];
  return (
    <Screen title={title}>
      {Object.entries(parts).map(([heading, text]) => (
        <Card key={heading} title={heading} gap="xs">
          <Text>{text}</Text>
        </Card>
      ))}
      {namesPublisher && PUBLISHER && <PublisherCard publisher={PUBLISHER} />}
    </Screen>
  );
}
