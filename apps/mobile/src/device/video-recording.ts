import type { CameraVideoOutput } from 'react-native-vision-camera';
import type { RecordingOptions, VideoRecording } from '@/services/camera';

/** `videoOutput` must be attached to a configured camera session. */
export async function startVideoRecording(
  videoOutput: CameraVideoOutput,
  { maxDurationS, onFinish, onError }: RecordingOptions,
): Promise<VideoRecording> {
  // iOS defaults to H.265, which many players cannot decode. Android ignores this call.
  await videoOutput.setOutputSettings({ codec: 'h264' });
  // A recorder can be used only once.
  const recorder = await videoOutput.createRecorder({ maxDuration: maxDurationS });
  await recorder.startRecording((filePath) => onFinish(`file://${filePath}`), onError);
  return {
    // `stopRecording` rejects if the recording has already ended, and a callback reports that end.
    stop: () => void recorder.stopRecording().catch(() => undefined),
  };
}
