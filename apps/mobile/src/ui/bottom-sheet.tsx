import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from './action-bar';
import type { Tone } from './colors';
import { playHaptic } from './haptics';
import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { ModalLockProvider, useModalLock } from './modal-lock';
import { Column } from './stack';
import { Text } from './text';
import { ThemeProvider, useTheme } from './theme';
import { GUTTER, radii, spacing } from './tokens';

const OPEN_DURATION_MS = 240;
const CLOSE_DURATION_MS = 180;
const SLIDE_DISTANCE = 240;

interface BottomSheetProps {
  isOpen: boolean;
  /** Called for Back and for a tap outside. The sheet stays until `isOpen` is false. */
  onClose: () => void;
  /** `list` gives the children a tall, fixed area, for a list that scrolls itself. */
  layout?: 'content' | 'list';
}

/** A sheet's text field comes last, so scrolling to the end keeps it above the keyboard. */
function SheetScrollView({ children }: PropsWithChildren) {
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView
      ref={scrollViewRef}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

function SheetPanel({ isOpen, onClose, layout, children }: PropsWithChildren<BottomSheetProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isOpen ? OPEN_DURATION_MS : CLOSE_DURATION_MS;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: top + spacing.xxl }, !isOpen && styles.inert]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          layout === 'list' && styles.fill,
          { backgroundColor: colors.background },
          panelStyle,
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
        {layout === 'list' ? (
          <View style={[styles.content, styles.fill, { paddingBottom }]}>{children}</View>
        ) : (
          <SheetScrollView>{children}</SheetScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Every confirmation and picker. The content stays as it last was while the sheet slides out. */
export function BottomSheet({ children, ...props }: PropsWithChildren<BottomSheetProps>) {
  const { isOpen, onClose } = props;
  const [retained, setRetained] = useState<{ children: ReactNode } | null>(null);
  if (isOpen && (!retained || retained.children !== children)) setRetained({ children });

  useEffect(() => {
    if (isOpen) return Keyboard.dismiss();
    const timer = setTimeout(() => setRetained(null), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!useModalLock(retained !== null)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ModalLockProvider>
        <ThemeProvider surface="sheet">
          <SheetPanel {...props}>{retained?.children}</SheetPanel>
        </ThemeProvider>
      </ModalLockProvider>
    </Modal>
  );
}

interface SheetHeadingProps {
  title: string;
  message?: string;
  /** Marks the sheet as a confirmation, which also plays a warning haptic. */
  icon?: IconSource;
  tone?: Tone;
}

export function SheetHeading({ title, message, icon, tone = 'warning' }: SheetHeadingProps) {
  useEffect(() => {
    if (icon) playHaptic('warning');
  }, [icon]);
  return (
    <Column gap="sm">
      {icon && (
        <View style={styles.headingIcon}>
          <IconTile icon={icon} tone={tone} size={48} />
        </View>
      )}
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  inert: { pointerEvents: 'none' },
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    opacity: 0.5,
  },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingTop: spacing.md },
  headingIcon: { marginBottom: spacing.sm },
});
