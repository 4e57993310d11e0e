import { type ReactNode, type Ref, useContext, useRef } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FormContext } from '../../context/FormContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Puts a short input beside its label, unless the text is large. */
  isInline?: boolean;
  /** Follows the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const INLINE_INPUT_WIDTH = 88;

export function TextField({
  label,
  error,
  isInline,
  trailing,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  const isBesideLabel = isInline && !isTextLarge;
  const field = useRef<View>(null);
  const setFocusedField = useContext(FormContext);
  useAnnouncement(error ?? null);
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      {!isBesideLabel && <Text variant="label">{label}</Text>}
      <Row>
        {isBesideLabel && (
          <Text variant="label" fill>
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setFocusedField?.(field)}
          onBlur={() => setFocusedField?.(null)}
          style={[
            styles.input,
            isBesideLabel ? styles.inlineInput : styles.wideInput,
            error !== undefined && styles.invalidInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error && (
        <Text role="alert" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.stem.fontSize,
  },
  inlineInput: { width: INLINE_INPUT_WIDTH },
  wideInput: { flex: 1, minWidth: 0 },
  invalidInput: { borderColor: colors.danger },
}));
