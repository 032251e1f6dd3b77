import { useFonts } from 'expo-font';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SwitchRow } from '@/ui/choice-rows';
import { LIGHT_COLORS } from '@/ui/colors';
import { SectionHeader } from '@/ui/headers';
import { RadioList } from '@/ui/option-group';
import { Text } from '@/ui/text';
import { GUTTER, radii, spacing } from '@/ui/tokens';
import { FONT_SOURCES } from '@/ui/typography';
import {
  DEFAULT_CONDITIONS,
  type DeviceConditions,
  type DeviceControls,
} from '../../mobile/dev/device-controls';

const { distanceM, accuracyM, isLocationEnabled, locationPermission } = DEFAULT_CONDITIONS;
const AT_THE_STORE = { distanceM, accuracyM, isLocationEnabled, locationPermission };

const POSITIONS = [
  { label: 'At the store', value: AT_THE_STORE },
  { label: '900 m away', value: { ...AT_THE_STORE, distanceM: 900 } },
  { label: 'Imprecise', value: { ...AT_THE_STORE, accuracyM: 350 } },
  { label: 'No fix', value: { ...AT_THE_STORE, distanceM: null } },
  { label: 'Location off', value: { ...AT_THE_STORE, isLocationEnabled: false } },
  { label: 'Permission denied', value: { ...AT_THE_STORE, locationPermission: 'denied' as const } },
];

const SWITCHES = [
  { label: 'Airplane mode', condition: 'isAirplaneMode' },
  { label: 'Wi-Fi', condition: 'isWifi' },
  { label: 'Camera allowed', condition: 'isCameraAllowed' },
  { label: 'Microphone allowed', condition: 'isMicrophoneAllowed' },
  { label: 'Low storage', condition: 'isStorageLow' },
  { label: 'Storage failure', condition: 'isStorageFailing' },
] as const;

const CAMERA_STATUSES = [
  { label: 'Working', value: 'working' },
  { label: 'Unavailable', value: 'unavailable' },
  { label: 'Crashes the screen', value: 'crashing' },
] as const;

function matchesConditions(
  conditions: DeviceConditions,
  expected: Partial<DeviceConditions>,
): boolean {
  return Object.entries(expected).every(
    ([name, value]) => conditions[name as keyof DeviceConditions] === value,
  );
}

/** The app at a phone's size, beside a panel that sets what the simulated phone senses. */
export function PreviewPage({ controls }: { controls: DeviceControls }) {
  useFonts(FONT_SOURCES);
  const conditions = useStore(controls);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe title="Field Visit" src={window.location.href} style={{ flex: 1, border: 0 }} />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <Text variant="heading">Simulated phone</Text>
        <Text variant="bodySmall" color="textSecondary">
          The app and the server are real. Only the hardware is simulated. Reload to restart the
          app.
        </Text>
        {SWITCHES.map(({ label, condition }) => (
          <SwitchRow
            key={condition}
            title={label}
            isChecked={conditions[condition]}
            onPress={() => controls.setState({ [condition]: !conditions[condition] })}
          />
        ))}
        <SectionHeader title="Position" />
        <RadioList<Partial<DeviceConditions>>
          label="Position"
          options={POSITIONS}
          value={POSITIONS.find(({ value }) => matchesConditions(conditions, value))?.value}
          onSelect={(position) => controls.setState(position)}
        />
        <SectionHeader title="Camera" />
        <RadioList
          label="Camera"
          options={CAMERA_STATUSES}
          value={conditions.cameraStatus}
          onSelect={(cameraStatus) => controls.setState({ cameraStatus })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    padding: spacing.lg,
    backgroundColor: LIGHT_COLORS.border,
  },
  phone: {
    boxSizing: 'content-box',
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderWidth: 6,
    borderRadius: radii.sheet,
    borderColor: LIGHT_COLORS.text,
  },
  panel: {
    flexGrow: 0,
    width: 290,
    maxHeight: '100%',
    borderRadius: radii.card,
    backgroundColor: LIGHT_COLORS.background,
  },
  panelContent: { padding: GUTTER },
});
