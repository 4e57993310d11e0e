import type { PropsWithChildren } from 'react';
import type { Sentences } from '../../config/findingPhrases';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../atoms/Card';
import { Column } from '../atoms/Flex';
import { Text } from '../atoms/Text';

interface Props extends PropsWithChildren {
  title?: string;
  sentences: Sentences;
  testID?: string;
}

/** The hero card that leads a screen with its finding. Large text takes smaller variants, so that long words fit. */
export function LeadCard({
  title,
  sentences: [lead, detail],
  testID,
  children,
}: Props) {
  const { isTextLarge } = useLayout();
  return (
    <Card testID={testID} title={title} isHero>
      <Column gap="xs">
        <Text variant={isTextLarge ? 'label' : 'header'} color="onHero">
          {lead}
        </Text>
        {detail && (
          <Text variant={isTextLarge ? 'body' : 'passage'} color="onHero">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
