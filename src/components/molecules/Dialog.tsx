import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Icon } from '../../config/icons';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTapGuard } from '../../hooks/useTapGuard';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';
import { Link } from '../atoms/Link';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

const FADE_IN_MS = 120;
const FADE_OUT_MS = 120;
/** The library reads a duration of 0 as its default of one second. */
const NO_FADE_MS = 1;

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: Icon;
  isDestructive?: boolean;
  /** Set to false if `children` scroll by themselves. */
  isScrollable?: boolean;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  secondaryLabel?: string;
  onConfirm(): void;
  /** Makes the secondary button a second action. The dialog then adds its own Cancel. */
  onSecondary?(): void;
  /** Called after any choice or dismissal. The parent must then unmount the dialog. */
  onClose(): void;
}

/**
 * Open while mounted. The chosen action runs once the dialog has closed, because iOS cannot present
 * another view over a closing modal.
 */
export function Dialog(props: Props) {
  const styles = useStyles();
  const {
    title,
    message,
    icon,
    isDestructive,
    isScrollable = true,
    confirmLabel,
    isConfirmDisabled,
    secondaryLabel = 'Cancel',
    children,
  } = props;
  const [choice, setChoice] = useState<
    'confirm' | 'secondary' | 'dismiss' | null
  >(null);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isAccidental } = useTapGuard();
  const makeChoice = (nextChoice: typeof choice) =>
    setChoice(firstChoice => firstChoice ?? nextChoice);
  const scrollView = useRef<ScrollView>(null);

  // A text field comes last in a dialog, and iOS does not keep it in view as the keyboard shrinks the content.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function handleHidden() {
    props.onClose();
    if (choice === 'confirm') {
      props.onConfirm();
    } else if (choice === 'secondary') {
      props.onSecondary?.();
    }
  }

  const content = (
    <>
      {icon && (
        <IconTile
          icon={icon}
          tone={isDestructive ? 'danger' : 'selected'}
          isDisc
        />
      )}
      <Text role="heading" variant="header" isCentred>
        {title}
      </Text>
      {message && <Text isCentred>{message}</Text>}
      {children}
    </>
  );

  return (
    <Modal
      isVisible={choice === null}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={isMotionReduced ? NO_FADE_MS : FADE_IN_MS}
      animationOutTiming={isMotionReduced ? NO_FADE_MS : FADE_OUT_MS}
      // The library's backdrop flickers with the native driver, and is an unlabelled screen reader stop.
      hasBackdrop={false}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={() => makeChoice('dismiss')}
      onModalHide={handleHidden}
      style={styles.modal}
    >
      <Touchable
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => makeChoice('dismiss')}
        style={styles.scrim}
      />
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          testID="dialog"
          // A library's control, such as a calendar day, has no tap guard of its own.
          onStartShouldSetResponderCapture={isAccidental}
          onAccessibilityEscape={() => makeChoice('dismiss')}
          style={[
            styles.dialog,
            {
              marginTop: insets.top + spacing.sm,
              marginBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
            {isScrollable ? (
              <ScrollView
                ref={scrollView}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                <MaxFontScaleContext value={MAX_FONT_SCALE}>
                  {content}
                </MaxFontScaleContext>
              </ScrollView>
            ) : (
              <View style={styles.content}>{content}</View>
            )}
            <Row wrap style={styles.actions}>
              <Button
                label={secondaryLabel}
                tone="quiet"
                shape="inline"
                onPress={() => makeChoice('secondary')}
              />
              <Button
                label={confirmLabel}
                tone={isDestructive ? 'destructive' : 'primary'}
                shape="inline"
                disabled={isConfirmDisabled}
                onPress={() => makeChoice('confirm')}
              />
              {props.onSecondary && (
                <View style={styles.cancel}>
                  <Link label="Cancel" onPress={() => makeChoice('dismiss')} />
                </View>
              )}
            </Row>
          </MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const PADDING = 20;

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  // The fixed opacity keeps it from dimming while pressed.
  scrim: {
    position: 'absolute',
    inset: 0,
    opacity: 1,
    backgroundColor: colors.scrim,
  },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.compact,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.compact,
    padding: PADDING,
    paddingBottom: spacing.sm,
  },
  actions: { padding: PADDING, paddingTop: spacing.compact },
  cancel: { width: '100%', marginBottom: -spacing.compact },
}));
