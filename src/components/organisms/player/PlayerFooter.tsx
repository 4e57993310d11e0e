import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../molecules/Footer';

const DOUBLE_TAP_MS = 300;

/** Ignores touches just after it mounts, since those were aimed at the button that it replaced. */
export function PlayerFooter({ children }: PropsWithChildren) {
  const [isBlocked, setIsBlocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Footer>{children}</Footer>
      {isBlocked && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
