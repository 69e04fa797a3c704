import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type ReactElement,
  type Ref,
  useContext,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useScheme } from '../context/ThemeContext';
import { useRefreshControl } from './useRefreshControl';

/** An element that every Screen below the provider displays above its header. */
export const ScreenAccessoryContext = createContext<ReactNode>(null);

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
  const accessory = useContext(ScreenAccessoryContext);
  // The tab bar covers the bottom inset itself.
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: isTabScreen ? 0 : insets.bottom };

  return (
    <ThemeScope scheme={isDark ? 'dark' : inheritedScheme} className="flex-1">
      <FocusedStatusBar />
      <View className="flex-1 overflow-hidden bg-background" style={isFullBleed ? undefined : safeAreaStyle}>
        {hasCircle && <View className="absolute -right-24 -top-32 size-72 rounded-full bg-decoration" />}
        {!isFullBleed && accessory}
        {/* Android needs `behavior` too, because an edge-to-edge window is not resized for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
        {isFullBleed && (
          <View className="absolute inset-x-14" style={{ top: insets.top }}>
            {accessory}
          </View>
        )}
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
  ref?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Alignment classes for the content, such as `justify-center`. */
  className?: string;
}

/** Scrollable content with the standard gutter and gap. It fills the available height. */
export function ScreenBody({ ref, onRefresh, className, children }: ScreenBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      // Lets a hardware keyboard scroll content that contains no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName={clsx(SCREEN_CONTENT_CLASS, className)}
    >
      {children}
    </ScrollView>
  );
}

/** Keeps a screen's main actions in thumb reach, below its ScreenBody. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-2.5 px-gutter pb-3 pt-2">{children}</View>;
}
