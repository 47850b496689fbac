import { useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { TabBar } from './TabBar';
import { TitleBar } from './TitleBar';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  /** Leave it out for no title bar, or make it empty for one with only its buttons. */
  title?: string;
  /** The main action. It is pinned at the foot, unless large text would leave no room above it. */
  footer?: ReactNode;
  isTab?: boolean;
  /** Part of Help, and so without the Help button that every other title bar has. */
  isHelp?: boolean;
  /** An `IconButton` for the end of the title bar. */
  action?: ReactNode;
  white?: boolean;
  /** False when the child is a list that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): Promise<void>;
}

/** The frame of every route: safe areas, title bar, keyboard, pinned footer and tab bar. */
export function Screen(props: PropsWithChildren<ScreenProps>) {
  const {
    title,
    footer,
    isTab = false,
    isHelp,
    action,
    white,
    scrolls = true,
    scrollRef,
    onRefresh,
    children,
  } = props;
  const { tw, isLargeText } = useTheme();
  const { keyboard } = useDevice();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isPinned = !!footer && !(isLargeText && scrolls);
  const foot = `bg-card ${white ? '' : 'border-t border-line'}`;

  return (
    <keyboard.AvoidingView
      style={[tw`flex-1 ${white ? 'bg-card' : 'bg-page'}`, { paddingTop: insets.top }]}
    >
      {title !== undefined && (
        <TitleBar title={title} isTab={isTab} hasHelp={!isHelp} action={action} />
      )}
      {scrolls ? (
        <keyboard.ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={tw`gap-3 px-4 pt-1 pb-8`}
        >
          {children}
          {!isPinned && footer}
        </keyboard.ScrollView>
      ) : (
        <View style={tw`flex-1`}>{children}</View>
      )}
      <View
        testID={`${route.name}-foot`}
        style={[(isPinned || isTab) && tw.style(foot), { paddingBottom: insets.bottom }]}
      >
        {isPinned && <View style={tw`gap-2 px-4 py-3`}>{footer}</View>}
        {isTab && <TabBar />}
      </View>
    </keyboard.AvoidingView>
  );
}
