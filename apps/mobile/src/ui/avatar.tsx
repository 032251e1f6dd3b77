import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radii } from './tokens';

const LARGE_AVATAR_SIZE = 56;

const FILLS = {
  person: 'surface',
  self: 'selected',
  place: 'surface',
  raised: 'background',
} as const;

interface AvatarProps {
  name: string;
  size?: number;
  /** `self` is the signed-in user, `place` a store or chain, and `raised` a person on `surface`. */
  variant?: 'person' | 'self' | 'place' | 'raised';
}

/** The first letters of the first two words, or the first two letters of a single word. */
function getInitials(name: string): string {
  const [firstWord = '', secondWord] = name.trim().split(/\s+/);
  const [firstLetter = '', secondLetter = ''] = firstWord;
  const [secondInitial = secondLetter] = secondWord ?? '';
  return (firstLetter + secondInitial).toUpperCase();
}

export function Avatar({ name, size = 40, variant = 'person' }: AvatarProps) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: variant === 'place' ? radii.control : radii.pill,
    backgroundColor: colors[FILLS[variant]],
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text
        variant={size >= LARGE_AVATAR_SIZE ? 'heading' : 'label'}
        color={variant === 'self' ? 'onSelected' : 'text'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
