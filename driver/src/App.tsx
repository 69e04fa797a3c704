import '../global.css';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './components/Toast';
import { FONT_FAMILIES } from './constants/tokens';
import { ServicesProvider } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/createServices';

const FONTS = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extraBold]: PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app is still usable with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ToastProvider>{isReady && <RootNavigator />}</ToastProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
