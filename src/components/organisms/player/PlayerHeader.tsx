import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { XIcon } from '../../../config/icons';
import { getSessionTitle } from '../../../config/labels';
import { getSection } from '../../../content/sections';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionState } from '../../../hooks/useStoreState';
import type { SessionState } from '../../../modules/exam/records';
import {
  getCurrentQuestion,
  getSectionRange,
} from '../../../modules/exam/selectors';
import { hasTimeLimit } from '../../../modules/exam/timing';
import { Column } from '../../atoms/Flex';
import { IconButton } from '../../atoms/IconButton';
import { Text } from '../../atoms/Text';
import { HeaderBar } from '../../molecules/Header';
import { StorageBanners } from '../StorageBanners';
import { Countdown, CountdownBar } from './Countdown';

function formatPosition({ session }: SessionState): string {
  const { start, end } = getSectionRange(session);
  return `${session.currentIndex - start + 1} of ${end - start}`;
}

function Position() {
  const sectionId = useSessionState(
    state => getCurrentQuestion(state).sectionId,
  );
  const position = useSessionState(formatPosition);
  const spokenLabel = `${getSection(sectionId).name}, question ${position}`;
  useAnnouncement(spokenLabel);
  return (
    <Text
      testID="position"
      role="heading"
      aria-label={spokenLabel}
      variant="captionBold"
    >
      {`${sectionId} · ${position}`}
    </Text>
  );
}

/** `children` are the trailing controls. */
export function PlayerHeader({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const isTimed = useSessionState(state => hasTimeLimit(state.session));
  const title = useSessionState(
    state => !isTimed && getSessionTitle(state.session),
  );
  return (
    <>
      <HeaderBar>
        <IconButton icon={XIcon} label="Leave" onPress={navigation.goBack} />
        <Column gap="none" fill>
          {isTimed ? (
            <Countdown />
          ) : (
            <Text variant="cardTitle" color="heading" numberOfLines={1}>
              {title}
            </Text>
          )}
          <Position />
        </Column>
        {children}
      </HeaderBar>
      {isTimed && <CountdownBar />}
      <StorageBanners />
    </>
  );
}
