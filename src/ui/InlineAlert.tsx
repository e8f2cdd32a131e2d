import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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
  /** Puts the title and the message on one line, for a condition that needs no action. */
  isCompact?: boolean;
  action?: { label: string; onPress(): void };
}

export function InlineAlert({ tone, icon, title, message, isCompact, action }: InlineAlertProps) {
  const { colors, isNarrow, isLargeText } = useTheme();
  const toneStyle = {
    backgroundColor: getTintColor(colors, tone),
    borderColor: colors[tone] + BORDER_ALPHA,
  };
  const announcement = message ? `${title}. ${message}` : title;

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  // Beside the action, the message would be a narrow column of many lines.
  const isMessageBelow = action !== undefined && (isNarrow || isLargeText);
  const messageText = message ? (
    <Text variant="metadata" color={tone} maxScale={CONTROL_MAX_SCALE}>
      {message}
    </Text>
  ) : null;
  return (
    <View role="alert" style={[styles.alert, toneStyle, isCompact && styles.compactAlert]}>
      <View style={[styles.line, isCompact && styles.compactLine]}>
        <Icon
          icon={icon}
          color={tone}
          size={isCompact ? 17 : 20}
          weight={isCompact ? 'bold' : 'fill'}
        />
        <View style={[styles.texts, isCompact && styles.compactTexts]}>
          <Text variant="secondary" font="bold" color={tone} maxScale={CONTROL_MAX_SCALE}>
            {title}
          </Text>
          {!isMessageBelow && messageText}
        </View>
        {action && (
          <Touchable
            hitSlop={8}
            onPress={() => action.onPress()}
            style={[styles.action, toneStyle]}
          >
            <Text variant="metadata" font="bold" color={tone} maxScale={CONTROL_MAX_SCALE}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {isMessageBelow && messageText}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  compactAlert: { paddingVertical: 8, borderWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  compactLine: { gap: 8 },
  texts: { flex: 1 },
  compactTexts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  action: { paddingVertical: 5, paddingHorizontal: 12, borderWidth: 1, borderRadius: radii.pill },
});
