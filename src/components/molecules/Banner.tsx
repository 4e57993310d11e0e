import { StyleSheet } from 'react-native';
import {
  CircleAlertIcon,
  type Icon,
  InfoIcon,
  XIcon,
} from '../../config/icons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALE,
  radii,
  spacing,
  type Tone,
  tones,
  useTheme,
} from '../../theme';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';

interface Props {
  message: string;
  /** Any tone but "neutral" is announced to screen readers. */
  tone?: Tone;
  icon?: Icon;
  /** Spans the screen, outside its scrolling content. */
  isFixed?: boolean;
  onDismiss?(): void;
}

export function Banner({
  message,
  tone = 'neutral',
  icon,
  isFixed,
  onDismiss,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone !== 'neutral';
  const BannerIcon = icon ?? (isAlert ? CircleAlertIcon : InfoIcon);
  useAnnouncement(isAlert ? message : null);
  return (
    <Row
      style={[
        styles.banner,
        !isFixed && styles.rounded,
        { backgroundColor: colors[background] },
      ]}
    >
      <BannerIcon size={18} color={colors[foreground]} />
      <Text
        role={isAlert ? 'alert' : undefined}
        color={foreground}
        maxFontSizeMultiplier={isFixed ? MAX_FIXED_FONT_SCALE : MAX_FONT_SCALE}
        fill
        style={styles.message}
      >
        {message}
      </Text>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          label="Dismiss"
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  rounded: { borderRadius: radii.lg, paddingVertical: spacing.xs },
  message: { paddingVertical: spacing.sm },
});
