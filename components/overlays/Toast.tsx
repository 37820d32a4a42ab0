import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { messageOf } from '../../services/AppError';
import { shadows } from '../../theme/shadows';
import { Text } from '../base/Text';
import { OnTop, TopLayerProvider } from './TopLayer';

const SHOWN_MS = 4000;
const ABOVE_BARS = 92;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Shows a passing message. What the cook must act on belongs in a `Banner`. */
export const useToast = () => use(ToastContext);

/** Options for a one-tap mutation, which has no form to show its failure in. */
export function useToastOnError() {
  const toast = useToast();
  return useMemo(
    () => ({ onError: (error: unknown) => toast(messageOf(error)) }),
    [toast],
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const show = useCallback((message: string) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <TopLayerProvider>
        {children}
        {toast && (
          <OnTop>
            <View
              pointerEvents="none"
              className="absolute inset-x-gutter items-center"
              style={{ bottom: bottom + ABOVE_BARS }}
            >
              <View
                role="status"
                className="max-w-full rounded-card bg-strong px-5 py-3"
                style={shadows.floating}
              >
                <Text variant="label" tone="on-fill">
                  {toast.message}
                </Text>
              </View>
            </View>
          </OnTop>
        )}
      </TopLayerProvider>
    </ToastContext>
  );
}
