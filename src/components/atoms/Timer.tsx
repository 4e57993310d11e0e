import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/**
 * Wraps the digits of a running clock. iOS replaces a text's accessibility element whenever its
 * string changes, and VoiceOver keeps the old one, so the label belongs to a view.
 */
export function Timer({
  spokenLabel,
  children,
}: PropsWithChildren<{ spokenLabel: string }>) {
  return (
    <View accessible role="timer" aria-label={spokenLabel}>
      {children}
    </View>
  );
}
