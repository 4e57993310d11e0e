import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChevronLeftIcon } from '../../config/icons';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Footer } from '../molecules/Footer';
import { Header } from '../molecules/Header';
import { PurchaseBanner } from '../organisms/purchases/PurchaseBanner';
import { StorageBanners } from '../organisms/StorageBanners';

interface Props extends PropsWithChildren {
  title: string;
  hasBackButton?: boolean;
  headerRight?: ReactNode;
  /** Stays in view under the header. */
  banner?: ReactNode;
  /** Set to false if `children` report the purchase's result. */
  hasPurchaseBanner?: boolean;
  footer?: ReactNode;
  /** Set to false if `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  title,
  hasBackButton = true,
  headerRight,
  banner,
  hasPurchaseBanner = true,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: Props) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const backButton = hasBackButton && (
    <IconButton
      icon={ChevronLeftIcon}
      label="Back"
      onPress={navigation.goBack}
    />
  );
  return (
    <View style={styles.screen}>
      <Header title={title} left={backButton} right={headerRight} />
      <StorageBanners />
      {hasPurchaseBanner && <PurchaseBanner />}
      {banner}
      {isScrollable ? (
        <ScrollingContent ref={scrollRef} bottomInset={footer ? 0 : bottom}>
          {children}
        </ScrollingContent>
      ) : (
        children
      )}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

export function ScrollingContent({
  bottomInset = 0,
  children,
  ...props
}: PropsWithChildren<{
  bottomInset?: number;
  ref?: Ref<ScrollView>;
  onLayout?(): void;
}>) {
  return (
    <ScrollView
      {...props}
      // Taps in a dialog rendered below this view would otherwise only dismiss the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentStyles.column,
        styles.content,
        { paddingBottom: spacing.md + bottomInset },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** Centres the content and caps its width on a tablet. */
export const contentStyles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.md,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.md },
});
