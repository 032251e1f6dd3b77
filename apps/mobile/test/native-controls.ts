import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, RefreshControl, TextInput } from 'react-native';

/** The accessible name of the input that the app focused last. */
export function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

export function pressBackKey() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Pulls down the screen that was mounted last. */
export function pullToRefresh() {
  return act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
