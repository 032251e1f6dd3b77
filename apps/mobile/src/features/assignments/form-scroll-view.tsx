import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScreenScrollView } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import type { PlanFormState } from './use-plan-form';

const AnchorsContext = createContext<Map<string, View | null> | null>(null);

/** Marks the position of the field whose key in `FormErrors` is `fieldName`. */
export function FieldAnchor({ fieldName, children }: PropsWithChildren<{ fieldName: string }>) {
  const anchors = use(AnchorsContext);
  return (
    // Android would remove a view that only affects layout, and it could not be measured.
    <View ref={(view) => void anchors?.set(fieldName, view)} collapsable={false}>
      {children}
    </View>
  );
}

/** Scrolls to the `FieldAnchor` that `scrollRequest` names. */
export function FormScrollView({
  scrollRequest,
  children,
}: PropsWithChildren<Pick<PlanFormState, 'scrollRequest'>>) {
  const [anchors] = useState(() => new Map<string, View | null>());
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (!scrollRequest || !contentRef.current) return;
    anchors.get(scrollRequest.fieldName)?.measureLayout(contentRef.current, (_left, top) => {
      void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
        scrollViewRef.current?.scrollTo({ y: top - spacing.xs, animated: !isMotionReduced }),
      );
    });
  }, [anchors, scrollRequest]);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <AnchorsContext value={anchors}>{children}</AnchorsContext>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xs } });
