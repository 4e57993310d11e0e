import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { XIcon } from '../../../config/icons';
import { getSection } from '../../../content/sections';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionState } from '../../../hooks/useStoreState';
import type { SessionState } from '../../../modules/exam/records';
import {
  getCurrentQuestion,
  getCurrentSection,
  getQuestionNumber,
} from '../../../modules/exam/selectors';
import { hasTimeLimit } from '../../../modules/exam/timing';
import { spacing } from '../../../theme';
import { Column } from '../../atoms/Flex';
import { IconButton } from '../../atoms/IconButton';
import { Text } from '../../atoms/Text';
import { Touchable, type TouchableProps } from '../../atoms/Touchable';
import { HeaderBar } from '../../molecules/Header';
import { StorageBanners } from '../StorageBanners';
import { Countdown, CountdownBar } from './Countdown';

function describePosition({ session }: SessionState) {
  switch (session.phase) {
    case 'instructions':
      return { text: 'Instructions', spokenText: 'instructions' };
    case 'closingReview':
      return { text: 'Closed', spokenText: 'closed' };
    default: {
      const text = `${getQuestionNumber(session)} of ${getCurrentSection(session).questionIds.length}`;
      return { text, spokenText: `question ${text}` };
    }
  }
}

function Position() {
  const sectionId = useSessionState(
    state => getCurrentQuestion(state).sectionId,
  );
  const text = useSessionState(state => describePosition(state).text);
  const spokenText = useSessionState(
    state => describePosition(state).spokenText,
  );
  const spokenLabel = `${getSection(sectionId).name}, ${spokenText}`;
  useAnnouncement(spokenLabel);
  return (
    <Text
      testID="position"
      role="heading"
      aria-label={spokenLabel}
      variant="captionBold"
    >
      {`${sectionId} · ${text}`}
    </Text>
  );
}

/** A trailing control of the header whose label is text. */
export function HeaderTextButton({
  label,
  ...props
}: { label: string } & Omit<TouchableProps, 'children' | 'style'>) {
  return (
    <Touchable style={styles.textButton} {...props}>
      <Text variant="label" color="action" isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props extends PropsWithChildren {
  /** Set while the calculator is open, which needs their height. */
  areNoticesHidden?: boolean;
}

/** `children` are the trailing controls. */
export function PlayerHeader({ areNoticesHidden, children }: Props) {
  const navigation = useNavigation();
  const isTimed = useSessionState(state => hasTimeLimit(state.session));
  return (
    <>
      <HeaderBar>
        <IconButton icon={XIcon} label="Leave" onPress={navigation.goBack} />
        <Column gap="none" style={styles.clock}>
          <Countdown />
          <Position />
        </Column>
        {children}
      </HeaderBar>
      {isTimed && <CountdownBar />}
      {!areNoticesHidden && <StorageBanners />}
    </>
  );
}

const styles = StyleSheet.create({
  clock: { flexGrow: 1 },
  textButton: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
