import { act } from '@testing-library/react-native';
import { tapControl, waitUntilGone } from '../render-app';

export async function startRecording() {
  await tapControl('Add evidence');
  await tapControl('Video', 'tab');
  await tapControl('Start recording');
}

export async function recordVideo(device, durationS = 24) {
  await startRecording();
  await act(async () => device.advanceClock(durationS * 1000));
  await tapControl('Stop recording');
}

export async function keepVideo(device, durationS) {
  await recordVideo(device, durationS);
  await tapControl('Keep');
  await waitUntilGone('Retake');
}
