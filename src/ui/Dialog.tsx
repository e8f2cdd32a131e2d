import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button, type ButtonVariant } from './Button';
import { Text } from './Text';
import { createStyles } from './theme';
import { motion, radii } from './tokens';

// With Modal's own animation, iOS refuses a dialog that opens while the last one is closing.
const FADE_IN = FadeIn.duration(motion.fadeMs);

interface DialogOptions<Label extends string> {
  title: string;
  message: string;
  /** A Cancel button follows these. */
  choices: { label: Label; variant?: ButtonVariant }[];
}

/** Resolves with the label of the chosen button, or with null when the user cancels. */
type ShowDialog = <Label extends string>(options: DialogOptions<Label>) => Promise<Label | null>;

interface DialogProps extends DialogOptions<string> {
  onClose(choiceIndex?: number): void;
}

function Dialog({ title, message, choices, onClose }: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <Animated.ScrollView
        entering={FADE_IN}
        style={styles.backdrop}
        contentContainerStyle={styles.centred}
        bounces={false}
      >
        <View onAccessibilityEscape={() => onClose()} style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text font="regular" color="muted" style={styles.message}>
            {message}
          </Text>
          {choices.map(({ label, variant }, index) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              size="large"
              onPress={() => onClose(index)}
            />
          ))}
          <Button label="Cancel" variant="secondary" size="large" onPress={onClose} />
        </View>
      </Animated.ScrollView>
    </Modal>
  );
}

const DialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  const cancelPreviousRef = useRef<() => void>(null);
  const showDialog = useCallback<ShowDialog>((options) => {
    Keyboard.dismiss();
    // The new dialog replaces an open one, whose caller would otherwise wait forever.
    cancelPreviousRef.current?.();
    return new Promise((resolve) => {
      cancelPreviousRef.current = () => resolve(null);
      setDialogProps({
        ...options,
        onClose(choiceIndex = -1) {
          setDialogProps(null);
          resolve(options.choices[choiceIndex]?.label ?? null);
        },
      });
    });
  }, []);
  return (
    <DialogContext value={showDialog}>
      {children}
      {dialogProps && <Dialog {...dialogProps} />}
    </DialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useShowDialog requires a DialogProvider');
  return showDialog;
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 8,
    padding: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: 12 },
}));
