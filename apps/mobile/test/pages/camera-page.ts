import { act } from '@testing-library/react-native';
import { tap, waitUntilGone } from '../render-app';

export async function startRecording() {
  await tap('Add evidence');
  await tap('Video', 'tab');
  await tap('Start recording');
}

export async function recordVideo(device, durationS = 24) {
  await startRecording();
  await act(async () => device.advanceClock(durationS * 1000));
  await tap('Stop recording');
}

export async function keepVideo(device, durationS) {
  await recordVideo(device, durationS);
  await tap('Keep');
  await waitUntilGone('Retake');
}
