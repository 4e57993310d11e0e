import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { Text } from '../../components/atoms/Text';
import { MethodCardsLoader } from '../../components/organisms/methodCards/MethodCardsLoader';
import { MethodDrillButton } from '../../components/organisms/methodCards/MethodDrillButton';
import { Screen } from '../../components/templates/Screen';
import {
  EyeIcon,
  FlagIcon,
  ListXIcon,
  TriangleAlertIcon,
} from '../../config/icons';
import { METHOD_CARD_TITLES } from '../../config/methodCards';
import type { ScreenProps } from '../../config/routes';
import { isTechniqueId } from '../../content/methods/cardIds';
import { useSettings } from '../../hooks/useStoreState';
import { MAX_FIXED_FONT_SCALE } from '../../theme';
import { FastRouteCard } from './components/FastRouteCard';
import { Tip } from './components/Tip';
import { describeTimeAllowance } from './helpers';

export function MethodCardScreen({
  navigation,
  route,
}: ScreenProps<'MethodCard'>) {
  const { cardId } = route.params;
  const timeMultiplier = useSettings(settings => settings.timeMultiplier);
  const title = METHOD_CARD_TITLES[cardId];
  const footer = (
    <>
      <Button
        label="Worked example"
        tone="quiet"
        shape="footer"
        onPress={() => navigation.navigate('WorkedExample', { cardId })}
      />
      <MethodDrillButton cardId={cardId} />
    </>
  );
  return (
    <MethodCardsLoader title={title}>
      {({ [cardId]: card }) => (
        <Screen title={title} footer={footer}>
          <Card title="The idea" gap="xs" isHero>
            <Text
              variant="title"
              color="onHero"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {card.keyIdea}
            </Text>
          </Card>
          <Card>
            <Tip
              icon={EyeIcon}
              title={
                isTechniqueId(cardId) ? 'When you need it' : 'How to spot it'
              }
              text={card.howToSpot}
            />
          </Card>
          <FastRouteCard steps={card.fastRoute} />
          <Card gap="md">
            <Tip
              icon={TriangleAlertIcon}
              color="warning"
              title="The usual trap"
              text={card.usualTrap}
            />
            <Tip
              icon={ListXIcon}
              title="Ruling options out"
              text={card.howToRuleOut}
            />
            <Column gap="xs">
              <Tip
                icon={FlagIcon}
                title="When to move on"
                text={card.whenToGiveUp}
              />
              {!isTechniqueId(cardId) && (
                <Text variant="caption">
                  {describeTimeAllowance(cardId, timeMultiplier)}
                </Text>
              )}
            </Column>
          </Card>
        </Screen>
      )}
    </MethodCardsLoader>
  );
}
