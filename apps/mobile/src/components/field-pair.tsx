import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/stack';
import { useHasLargeText } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** Below these widths, in dp, the pair stacks. */
const MIN_FIELD_WIDTHS = {
  equal: [160, 160],
  wideFirst: [176, 164],
  wideLast: [124, 196],
  narrowLast: [188, 136],
};

/** Fields side by side, stacked when the screen is narrow or the text is large. */
export function FieldPair({
  widths = 'equal',
  children,
}: PropsWithChildren<{ widths?: keyof typeof MIN_FIELD_WIDTHS }>) {
  const hasLargeText = useHasLargeText();
  return (
    <Row align="flex-start" style={styles.pair}>
      {Children.map(children, (field, index) => (
        <View
          style={{
            flexGrow: 1,
            flexBasis: hasLargeText ? '100%' : MIN_FIELD_WIDTHS[widths][index],
          }}
        >
          {field}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
