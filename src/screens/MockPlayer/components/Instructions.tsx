import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { BulletList } from '../../../components/molecules/BulletList';
import { Footer } from '../../../components/molecules/Footer';
import { CheckpointsCard } from '../../../components/organisms/checkpoints/CheckpointsCard';
import { LeaveGuard } from '../../../components/organisms/player/LeaveGuard';
import { PlayerHeader } from '../../../components/organisms/player/PlayerHeader';
import { RankedOrderCard } from '../../../components/organisms/questionTypes/RankedOrderCard';
import { ScrollingContent } from '../../../components/templates/Screen';
import { describePlanSize } from '../../../config/labels';
import { getSection } from '../../../content/sections';
import { useStores } from '../../../context/StoresContext';
import { useLayout } from '../../../hooks/useLayout';
import { useSessionVisibility } from '../../../hooks/useSessionVisibility';
import { useSessionState } from '../../../hooks/useStoreState';
import { getSectionSize } from '../../../modules/checkpoints/checkpoints';
import { getCurrentSection } from '../../../modules/exam/selectors';
import { describeSectionPosition } from '../helpers';
import { SECTION_INSTRUCTIONS } from '../instructions';
import { ExpiryNotice } from './ExpiryNotice';

export function Instructions() {
  const { dispatchEvent } = useStores().session;
  const { isTextLarge } = useLayout();
  const section = useSessionState(state => getCurrentSection(state.session));
  const position = useSessionState(state =>
    describeSectionPosition(state.session),
  );
  const size = getSectionSize(section);
  useSessionVisibility('overview');
  return (
    <>
      <PlayerHeader />
      <ExpiryNotice />
      <ScrollingContent>
        <Card isHero>
          <Column gap="xs">
            <Text variant="captionBold" color="onHeroAccent">
              {position}
            </Text>
            <Text
              role="heading"
              variant={isTextLarge ? 'cardTitle' : 'hero'}
              color="onHero"
            >
              {getSection(section.sectionId).name}
            </Text>
            <Text variant="passage" color="onHero">
              {describePlanSize(size)}
            </Text>
          </Column>
          <Text color="onHeroMuted">
            This countdown is separate, so starting early gains you no time.
          </Text>
        </Card>
        <CheckpointsCard sizes={[size]} />
        <RankedOrderCard sectionId={section.sectionId} />
        <Card title="How this section works">
          <BulletList items={SECTION_INSTRUCTIONS[section.sectionId]} />
        </Card>
      </ScrollingContent>
      <Footer>
        <Button
          label="Start section"
          shape="footer"
          onPress={() => dispatchEvent({ type: 'endInstructions' })}
        />
      </Footer>
      <LeaveGuard />
    </>
  );
}
