import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { getTintColor, type Tone } from './tokens';

// Red also signals an error, so it has half the weight of the other tones.
const HASHED_TONES: Tone[] = [
  'blue',
  'violet',
  'amber',
  'green',
  'violet',
  'red',
  'blue',
  'green',
  'amber',
];

/** Returns the same tone for the same `key`, such as an address or a group name. */
export function hashToTone(key: string): Tone {
  let hash = 0;
  for (const character of key.slice(0, 64)) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return HASHED_TONES[hash % HASHED_TONES.length] ?? 'violet';
}

function getInitials(name: string, maxCount: number): string {
  const words = name.slice(0, 64).match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  return words
    .slice(0, maxCount)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  /** A name, shown as its initials, or an icon. */
  content: string | IconComponent;
  tone: Tone;
  size: number;
  /** People are circles; servers, groups and drafts are rounded squares. */
  shape?: 'circle' | 'square';
}

export function Avatar({ content, tone, size, shape = 'circle' }: AvatarProps) {
  const { colors } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
    backgroundColor: getTintColor(colors, tone),
  };
  const fontSize = Math.max(11, size * 0.37);
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {typeof content === 'string' ? (
        <Text
          font="bold"
          color={tone}
          maxScale={1}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitials(content, shape === 'circle' ? 1 : 2)}
        </Text>
      ) : (
        <Icon icon={content} size={size / 2} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
