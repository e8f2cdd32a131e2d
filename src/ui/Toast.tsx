import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { GUTTER, radii } from './tokens';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const PENDING_DELAY_MS = 250;
// Clears the tab bar and the message bar.
const BOTTOM_OFFSET = 80;

const KINDS = {
  success: { icon: CheckCircleIcon, color: 'green' },
  info: { icon: InfoIcon, color: 'violet' },
  error: { icon: WarningCircleIcon, color: 'red' },
} as const;

interface ToastOptions {
  title: string;
  message?: string;
  kind?: keyof typeof KINDS;
  /** Stays until it is hidden or replaced. */
  isPersistent?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  const { title, message, action, isPersistent } = options;
  const visibilityTime = action || message ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'default', props: options, visibilityTime, autoHide: !isPersistent });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

/** Shows `title` if `task` is slow enough to be noticed, and hides it when `task` settles. */
export async function showToastWhilePending<Result>(title: string, task: Promise<Result>) {
  let isShown = false;
  const timer = setTimeout(() => {
    isShown = true;
    showToast({ kind: 'info', title, isPersistent: true });
  }, PENDING_DELAY_MS);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
    if (isShown) Toast.hide();
  }
}

function ToastContent({ title, message, kind = 'success', action }: ToastOptions) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Icon {...KINDS[kind]} weight="fill" />
      <View style={styles.texts}>
        <Text variant="secondary" font="semibold">
          {title}
        </Text>
        {message ? (
          <Text variant="metadata" color="muted">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          hitSlop={13}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="secondary" font="bold" color="violet">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastRenderers = {
  default: ({ props }: { props: ToastOptions }) => <ToastContent {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={toastRenderers}
      useModal={false}
      showProgressBar={false}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '90%',
    maxWidth: 420,
    paddingVertical: 13,
    paddingHorizontal: GUTTER,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.guide,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
  texts: { flex: 1 },
}));
