import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme';
import { radii } from './tokens';

interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'action' | 'hasDivider' | 'disabled'
> {
  isChecked: boolean;
  onPress: () => void;
}

/** The whole row is the target. */
function ChoiceRow({ isChecked, onPress, ...rowProps }: ChoiceRowProps & ListRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    />
  );
}

export function RadioRow(props: ChoiceRowProps) {
  const { colors } = useTheme();
  const style = props.isChecked
    ? { borderWidth: 7, borderColor: colors.selected }
    : { borderWidth: 1.5, borderColor: colors.borderStrong };
  return <ChoiceRow {...props} role="radio" leading={<View style={[styles.radio, style]} />} />;
}

export function CheckboxRow(props: ChoiceRowProps) {
  const { colors } = useTheme();
  const style = props.isChecked
    ? { backgroundColor: colors.selected }
    : { borderWidth: 1.5, borderColor: colors.borderStrong };
  const checkbox = (
    <View style={[styles.checkbox, style]}>
      {props.isChecked && <Icon source={Check} size={16} color="onSelected" />}
    </View>
  );
  return <ChoiceRow {...props} role="checkbox" leading={checkbox} />;
}

export function SwitchRow(props: ChoiceRowProps & Pick<ListRowProps, 'leading'>) {
  const { colors } = useTheme();
  const trackStyle = props.isChecked
    ? ({ alignItems: 'flex-end', backgroundColor: colors.selected } as const)
    : ({ alignItems: 'flex-start', backgroundColor: colors.borderStrong } as const);
  const track = (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, { backgroundColor: colors.onSelected }]} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" trailing={track} />;
}

const styles = StyleSheet.create({
  radio: { width: 24, height: 24, borderRadius: radii.pill },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
  track: { width: 48, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
