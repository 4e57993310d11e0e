import { Card } from '../../components/atoms/Card';
import { IconTile, SectionTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { ListRow } from '../../components/molecules/ListRow';
import { PillGroup } from '../../components/molecules/PillGroup';
import { createSectionOption } from '../../components/molecules/SectionPills';
import { MethodCardsLoader } from '../../components/organisms/methodCards/MethodCardsLoader';
import { Screen } from '../../components/templates/Screen';
import { METHOD_CARD_TITLES, TECHNIQUE_ICONS } from '../../config/methodCards';
import type { ScreenProps } from '../../config/routes';
import {
  isTechniqueId,
  type MethodCardId,
  TECHNIQUE_IDS,
} from '../../content/methods/cardIds';
import {
  getTypeSectionId,
  QUESTION_TYPES_BY_SECTION,
} from '../../content/questionTypes';
import { getSection, SECTION_IDS } from '../../content/sections';

const TITLE = 'Method cards';
const GROUP_OPTIONS = [
  { value: 'general', label: 'General' } as const,
  ...SECTION_IDS.map(createSectionOption),
];

function CardTile({ cardId }: { cardId: MethodCardId }) {
  return isTechniqueId(cardId) ? (
    <IconTile icon={TECHNIQUE_ICONS[cardId]} tone="brand" />
  ) : (
    <SectionTile sectionId={getTypeSectionId(cardId)} />
  );
}

export function MethodCardsScreen({
  navigation,
  route,
}: ScreenProps<'MethodCards'>) {
  const sectionId = route.params?.sectionId;
  const cardIds = sectionId
    ? QUESTION_TYPES_BY_SECTION[sectionId]
    : TECHNIQUE_IDS;
  return (
    <MethodCardsLoader title={TITLE}>
      {cards => (
        <Screen title={TITLE}>
          <PillGroup
            label="Subject"
            options={GROUP_OPTIONS}
            value={sectionId ?? 'general'}
            onChange={value =>
              navigation.setParams({
                sectionId: value === 'general' ? undefined : value,
              })
            }
          />
          <Card
            title={sectionId ? getSection(sectionId).name : 'Exam technique'}
            gap="md"
          >
            {cardIds.map(cardId => (
              <ListRow
                key={cardId}
                leading={<CardTile cardId={cardId} />}
                title={METHOD_CARD_TITLES[cardId]}
                subtitle={cards[cardId].keyIdea}
                onPress={() => navigation.navigate('MethodCard', { cardId })}
              />
            ))}
          </Card>
          <Text variant="caption" isCentred>
            Every card is free: a one-minute read, with a worked example.
          </Text>
        </Screen>
      )}
    </MethodCardsLoader>
  );
}
