import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/**
 * The digits of a running clock. iOS replaces a text's accessibility element whenever its string
 * changes, and VoiceOver keeps the old one, so the label belongs to a view.
 */
export function TimerText({
  spokenLabel,
  ...textProps
}: { spokenLabel: string } & ComponentProps<typeof Text>) {
  return (
    <View accessible role="timer" aria-label={spokenLabel}>
      <Text {...textProps} />
    </View>
  );
}
