import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { getResultRoute } from '../../../config/routes';
import { describeUnattendedEnd } from '../../../config/sessionEndings';
import { useLauncher } from '../../../context/LauncherContext';
import { useStores } from '../../../context/StoresContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getSeenResponses, isSetAside } from '../../../modules/exam/selectors';

/** Says that a session ended while the user was away, and opens its results. */
export function SessionEndNotice() {
  const navigation = useNavigation();
  const { session } = useStores();
  const { openRequest } = useLauncher();
  const record = useStore(session, ({ current, hasEndNotice }) =>
    hasEndNotice ? current : null,
  );
  const message = record && describeUnattendedEnd(record);
  useAnnouncement(message);
  if (!record) {
    return null;
  }

  const openResults = () => {
    const { name, params } = getResultRoute(record.session);
    navigation.navigate(name, params);
    session.dismissNotices();
  };
  return (
    <Card testID="end-notice" title="While you were away">
      <Text role="alert">{message}</Text>
      <Row wrap>
        <Button
          label="Dismiss"
          tone="quiet"
          shape="inline"
          onPress={session.dismissNotices}
        />
        {isSetAside(record.session) ? (
          <Button
            label="Finish it"
            shape="inline"
            onPress={() => openRequest({ type: 'freeSprint' })}
          />
        ) : (
          getSeenResponses(record).length > 0 && (
            <Button label="See results" shape="inline" onPress={openResults} />
          )
        )}
      </Row>
    </Card>
  );
}
