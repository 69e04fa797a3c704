import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useState,
} from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND_COLORS, RADII, SPACING } from '../constants/tokens';
import { ThemeScope, useScheme } from '../context/ThemeContext';

const TOAST_DURATION_MS = 4000;
const TOAST_STYLE = {
  marginHorizontal: SPACING.gutter,
  marginTop: 6,
  borderRadius: RADII.card,
  borderWidth: 2,
  borderColor: BRAND_COLORS.gold,
};

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that displays `message` briefly. The toast outlives the calling screen. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const scheme = useScheme();
  const [toast, setToast] = useState({ id: 0, message: '', isVisible: false });
  const showToast = useCallback<ShowToast>(
    (message) => setToast(({ id }) => ({ id: id + 1, message, isVisible: true })),
    [],
  );

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <ToastContext value={showToast}>{children}</ToastContext>
      <Snackbar
        // A new key restarts the timeout when one toast replaces another.
        key={toast.id}
        visible={toast.isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
        // It covers the header, which leaves the content and the main action visible, and passes presses on.
        pointerEvents="none"
        wrapperStyle={{ top: insets.top }}
        style={TOAST_STYLE}
      >
        {toast.message}
      </Snackbar>
    </ThemeScope>
  );
}
