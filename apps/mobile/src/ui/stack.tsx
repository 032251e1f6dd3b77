import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
