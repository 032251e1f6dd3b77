import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { RadioRow } from './choice-rows';
import { playHaptic } from './haptics';
import { Icon, type IconSource } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useHasLargeText, useIsNarrow, useTheme } from './theme';
import { CAPPED_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

const MAX_INLINE_OPTION_COUNT = 3;
const MAX_INLINE_CHARACTER_COUNT = 30;
const MAX_NARROW_INLINE_CHARACTER_COUNT = 24;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconSource;
}

export interface OptionsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Also called for the option that is already selected. */
  onSelect: (value: Value) => void;
}

interface RadioListProps<Value> extends OptionsProps<Value> {
  isDisabled?: boolean;
}

export function RadioList<Value>({
  label,
  options,
  value,
  isDisabled,
  onSelect,
}: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <RadioRow
          key={index}
          title={option.label}
          isChecked={option.value === value}
          hasDivider={index > 0}
          disabled={isDisabled}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

/** Buttons side by side, or radio rows when there are many options or long ones. */
export function OptionGroup<Value>(props: RadioListProps<Value> & { isInvalid?: boolean }) {
  const { label, options, value, onSelect, isDisabled, isInvalid = false } = props;
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const maxCharacterCount = isNarrow
    ? MAX_NARROW_INLINE_CHARACTER_COUNT
    : MAX_INLINE_CHARACTER_COUNT;
  const longestLength = Math.max(...options.map((option) => option.label.length));
  const fitsOneLine =
    options.length <= MAX_INLINE_OPTION_COUNT &&
    longestLength * options.length <= maxCharacterCount;
  if (hasLargeText || !fitsOneLine) return <RadioList {...props} />;

  const isCheckIconShown = !isNarrow || options.length < MAX_INLINE_OPTION_COUNT;
  return (
    <Row gap="sm" align="stretch" role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const idleBorderColor = isInvalid ? colors.danger : colors.borderStrong;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            fill={isSelected ? 'selected' : 'background'}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
            }}
            style={[styles.option, { borderColor: isSelected ? colors.selected : idleBorderColor }]}
          >
            {isSelected && isCheckIconShown && <Icon source={Check} size={16} color="onSelected" />}
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onSelected' : 'text'}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Switches between views of one screen. */
export function SegmentedControl<Value>({ label, options, value, onSelect }: OptionsProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      align="stretch"
      role="tablist"
      aria-label={label}
      style={[styles.segments, { backgroundColor: colors.surface }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSelected' : 'textSecondary';
        return (
          <Touchable
            key={index}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            fill={isSelected ? 'selected' : 'surface'}
            onPress={() => onSelect(option.value)}
            style={[styles.option, styles.segment]}
          >
            {option.icon && <Icon source={option.icon} size={18} color={color} />}
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={CAPPED_FONT_SCALE}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  segments: { padding: spacing.xs, borderRadius: radii.button },
  segment: { minHeight: 40, gap: 6, borderWidth: 0 },
});
