import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// A fade moves nothing, so it also plays when the system asks for reduced motion.
const FADE_TIMING = { duration: 240, reduceMotion: ReduceMotion.Never };

function Layer({ isOutgoing, children }: PropsWithChildren<{ isOutgoing: boolean }>) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(isOutgoing ? withTiming(0, FADE_TIMING) : 1);
  }, [isOutgoing, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden={isOutgoing}
      style={[StyleSheet.absoluteFill, isOutgoing && styles.inert, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

type CrossfadeProps = PropsWithChildren<{ contentKey: string }>;

/** When `contentKey` changes, the previous children fade out above the new ones. */
export function Crossfade(props: CrossfadeProps) {
  const [current, setCurrent] = useState(props);
  const [outgoing, setOutgoing] = useState<CrossfadeProps | null>(null);
  if (current.contentKey !== props.contentKey) setOutgoing(current);
  if (current !== props) setCurrent(props);

  useEffect(() => {
    if (!outgoing) return;
    const timer = setTimeout(() => setOutgoing(null), FADE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [outgoing]);

  const layers = outgoing ? [current, outgoing] : [current];
  return (
    <View style={styles.container}>
      {layers.map((layer) => (
        <Layer key={layer.contentKey} isOutgoing={layer === outgoing}>
          {layer.children}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, inert: { pointerEvents: 'none' } });
