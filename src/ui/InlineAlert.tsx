import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { useTheme } from './theme';
import { getTintColor, radii, type Tone } from './tokens';
import { Touchable } from './Touchable';

// Appended to a #rrggbb colour.
const BORDER_ALPHA = '40';

interface InlineAlertProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function InlineAlert({ tone, icon, title, message, action }: InlineAlertProps) {
  const { colors } = useTheme();
  const toneStyle = {
    backgroundColor: getTintColor(colors, tone),
    borderColor: colors[tone] + BORDER_ALPHA,
  };
  return (
    <View role="alert" aria-live="polite" style={[styles.alert, toneStyle]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="secondary" font="bold" color={tone} maxScale={CONTROL_MAX_SCALE}>
          {title}
        </Text>
        {message ? (
          <Text variant="metadata" color={tone} maxScale={CONTROL_MAX_SCALE}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable hitSlop={8} onPress={() => action.onPress()} style={[styles.action, toneStyle]}>
          <Text variant="metadata" font="bold" color={tone} maxScale={CONTROL_MAX_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
  action: { paddingVertical: 5, paddingHorizontal: 12, borderWidth: 1, borderRadius: radii.pill },
});
