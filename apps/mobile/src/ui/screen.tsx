import { Stack, useNavigation } from 'expo-router';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles } from './theme';
import { sizes, spacing } from './tokens';

const IsAboveTabBarContext = createContext(false);

/** Returns the height that content must leave free at the bottom. The tab bar covers it in a tab. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(IsAboveTabBarContext) ? 0 : insets.bottom;
}

/** Shows `children` at the right of the native header while it is mounted. */
export function HeaderAction({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}

interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A screen below the native stack header. Its child is a `ScrollBody` or a `CardList`. */
export function Screen({ title, headerAction, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title }} />
      {Boolean(headerAction) && <HeaderAction>{headerAction}</HeaderAction>}
      {children}
    </View>
  );
}

/** A screen without a navigation header. */
export function HeaderlessScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** The root screen of a tab. A string `title` is shown as a large title. */
export function TabScreen({
  title,
  headerAction,
  children,
}: Omit<ScreenProps, 'title'> & { title: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <HeaderlessScreen>
      <Row gap="sm" style={styles.tabHeader}>
        <Column isFlexible>
          {typeof title === 'string' ? (
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          ) : (
            title
          )}
        </Column>
        {headerAction}
      </Row>
      <IsAboveTabBarContext value>{children}</IsAboveTabBarContext>
    </HeaderlessScreen>
  );
}

/** Controls that stay above a list while it scrolls, such as a search field and filters. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabHeader: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
