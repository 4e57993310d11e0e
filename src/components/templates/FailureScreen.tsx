import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CircleAlertIcon } from '../../config/icons';
import { spacing } from '../../theme';
import { Button } from '../atoms/Button';
import { Message } from '../molecules/Message';
import { ScrollingContent } from './Screen';

interface Props {
  title: string;
  text: string;
  actionLabel: string;
  onAction(): void;
}

/** Needs neither the navigator nor the stores, since either may be what failed. */
export function FailureScreen({ title, text, actionLabel, onAction }: Props) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollingContent>
        <Message icon={CircleAlertIcon} title={title} text={text}>
          <Button label={actionLabel} onPress={onAction} />
        </Message>
      </ScrollingContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: spacing.xxl },
});
