import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView, type KeyboardStickyViewProps } from 'react-native-keyboard-controller';
import { AdaptiveStack } from './AdaptiveStack';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { useRequiredContext } from './use-required-context';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;

export interface ToastProgress {
  text: string;
  /** From 0 to 1, or null when the total is unknown. */
  fraction: number | null;
}

interface Toast {
  message: string;
  /** A toast with progress stays until it is replaced, and is announced only once. */
  progress?: ToastProgress;
  action?: Action;
}

type SetToast = Dispatch<SetStateAction<Toast | null>>;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const progressMessage = toast?.progress && toast.message;
  useEffect(() => {
    if (progressMessage) {
      AccessibilityInfo.announceForAccessibility(progressMessage);
    }
  }, [progressMessage]);
  useEffect(() => {
    if (toast === null || toast.progress) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useSetToast(): SetToast {
  return useRequiredContext(SetToastContext, 'ToastProvider');
}

function ProgressDetail({ text, fraction, label }: ToastProgress & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Text variant="caption" color="onHeroMuted" isTabular>
        {text}
      </Text>
      {fraction !== null && (
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={label} variant="onHero" />
        </View>
      )}
    </>
  );
}

interface ToastOutletProps {
  bottomInset: number;
  keyboardOffset: KeyboardStickyViewProps['offset'];
}

/** Rendered by the focused screen, so that the toast sits above its footer and inside a native modal. */
export function ToastOutlet({ bottomInset, keyboardOffset }: ToastOutletProps): ReactNode {
  const styles = useStyles();
  const toast = use(ToastContext);
  const setToast = useSetToast();
  if (toast === null) {
    return null;
  }
  const { message, progress, action } = toast;

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={keyboardOffset}
      style={[styles.overlay, { bottom: bottomInset + spacing.md, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <AdaptiveStack role="status" style={styles.toast}>
        <View style={styles.message}>
          <Text color="onHero">{message}</Text>
          {progress && <ProgressDetail {...progress} label={message} />}
        </View>
        {action && <TextButton label={action.label} variant="body" color="accent" onPress={runAction} />}
      </AdaptiveStack>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    minHeight: sizes.control,
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  bar: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
