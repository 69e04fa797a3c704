import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useScheme } from '../context/ThemeContext';
import { useRefreshControl } from './useRefreshControl';
import { ScrollToViewContext, useScrollContainer } from './useScrollToView';

interface ScreenProps extends PropsWithChildren {
  /** Uses the dark palette regardless of the system setting. */
  isDark?: boolean;
  /** Draws a soft circle in the top corner. */
  hasCircle?: boolean;
  /** Omits the safe-area padding, for a screen that draws under the system bars and pads itself. */
  isFullBleed?: boolean;
}

/** The root of every screen: background, safe areas, status bar style and keyboard avoidance. */
export function Screen({
  isDark = false,
  hasCircle = false,
  isFullBleed = false,
  children,
}: ScreenProps): ReactElement {
  const inheritedScheme = useScheme();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset itself.
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: isTabScreen ? 0 : insets.bottom };

  return (
    <ThemeScope scheme={isDark ? 'dark' : inheritedScheme} className="flex-1">
      <FocusedStatusBar />
      <View className="flex-1 overflow-hidden bg-background" style={isFullBleed ? undefined : safeAreaStyle}>
        {hasCircle && <View className="absolute -right-24 -top-32 size-72 rounded-full bg-decoration" />}
        {/* Android needs `behavior` too, because an edge-to-edge window is not resized for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </ThemeScope>
  );
}

// Screens stay mounted under other screens and tabs, so only the focused one sets the style.
function FocusedStatusBar(): ReactElement | null {
  const scheme = useScheme();
  return useIsFocused() ? <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} /> : null;
}

/** The content container of ScreenBody. Pass it to a FlatList as `contentContainerClassName`. */
export const SCREEN_CONTENT_CLASS = 'grow gap-3 px-gutter pb-4';

interface ScreenBodyProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Alignment classes for the content, such as `justify-center`. */
  className?: string;
}

/** Scrollable content with the standard gutter and gap. It fills the available height. */
export function ScreenBody({ onRefresh, className, children }: ScreenBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const { scrollViewRef, contentRef, scrollToView, handleLayout } = useScrollContainer();
  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll content that contains no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onLayout={handleLayout}
      contentContainerClassName="grow"
    >
      <View ref={contentRef} className={clsx(SCREEN_CONTENT_CLASS, className)}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

/** Keeps a screen's main actions in thumb reach, below its ScreenBody. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-2.5 px-gutter pb-3 pt-2">{children}</View>;
}
