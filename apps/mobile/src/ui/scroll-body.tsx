import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Footer } from './footer';
import { useBottomInset } from './screen';
import { spacing } from './tokens';
import { useRefreshControl } from './use-refresh-control';

const SCROLL_TARGET_OFFSET = 96;

/** Scrolls the enclosing `ScrollBody` to a view, such as an invalid field that has no text input. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

interface ScrollBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling content of a screen or sheet. It keeps the focused input above the footer. */
export function ScrollBody({ children, footer, onRefresh }: ScrollBodyProps): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_TARGET_OFFSET) }),
      );
    }
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
