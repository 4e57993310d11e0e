import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { MAX_FIXED_FONT_SCALE } from '../../../theme';
import { Text } from '../../atoms/Text';

/** Shows a prompt in place of `children`. They keep their height, so that no option moves under a finger. */
export function HiddenStimulus({ children }: PropsWithChildren) {
  return (
    <View>
      <View aria-hidden style={styles.hidden}>
        {children}
      </View>
      <View style={StyleSheet.absoluteFill}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          <Text role="heading" variant="header" color="heading" isCentred>
            Time to commit
          </Text>
          <Text isCentred>Answer now, or guess and flag.</Text>
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
