import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, NavigationBar } from './NavigationBar';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

/** A longer title, which is one that a user typed, would fill the screen at the title size. */
const MAX_LARGE_TITLE_LENGTH = 30;

interface FrameProps {
  /** Defaults to a back button. Pass null for none. */
  barLeft?: ReactNode;
  barTitle?: string;
  barRight?: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactNode;
}

interface TitleProps {
  title?: string;
  subtitle?: string;
}

export interface ScreenProps extends FrameProps, TitleProps {
  onRefresh?: () => Promise<unknown>;
}

/** The home indicator's inset, unless a tab bar already covers it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

function useScrollProps({ onRefresh, footer }: ScreenProps) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.xl + (footer ? 0 : bottomInset),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
      />
    ),
  } as const;
}

export function ScreenTitle({ title, subtitle }: TitleProps): ReactElement | null {
  if (!title) return null;
  return (
    <View style={styles.title}>
      <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** The bar, safe areas and footer around content that scrolls by itself. */
export function ScreenFrame({
  barTitle,
  // A centered title leaves no room for the previous screen's name.
  barLeft = <BackButton>{barTitle ? null : undefined}</BackButton>,
  barRight,
  footer,
  children,
}: PropsWithChildren<FrameProps>): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: top }]}>
      {Boolean(barLeft || barTitle || barRight) && (
        <NavigationBar left={barLeft} title={barTitle} right={barRight} />
      )}
      <View style={styles.fill}>{children}</View>
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            { borderColor: colors.separator, paddingBottom: Math.max(bottomInset, SPACING.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

export function Screen({ children, ...props }: PropsWithChildren<ScreenProps>): ReactElement {
  const scrollProps = useScrollProps(props);
  return (
    <ScreenFrame {...props}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        <ScreenTitle {...props} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export interface ListScreenProps<Item> extends ScreenProps {
  list: Pick<
    FlashListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'
  >;
  /** Shown between the title and the first item. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  list,
  header,
  emptyState,
  ...props
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame {...props}>
      <FlashList
        {...useScrollProps(props)}
        {...list}
        // The default would keep a newly saved first item above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ScreenTitle {...props} />
            {header}
          </View>
        }
        ListEmptyComponent={emptyState}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md },
  title: { paddingHorizontal: SPACING.xs },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
