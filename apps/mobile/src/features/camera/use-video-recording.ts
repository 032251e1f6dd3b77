import { MAX_VIDEO_DURATION_S } from '@field-visit/domain';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useAction } from '@/data/use-action';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/context';
import { playHaptic } from '@/ui/haptics';

interface RecordedVideo {
  temporaryUri: string;
  capturedAt: string;
  durationS: number;
}

interface ActiveRecording {
  startedAtMs: number;
  stop: () => void;
}

interface VideoRecordingOptions {
  cameraRef: RefObject<CameraHandle | null>;
  /** When this becomes false, the recording stops and what it holds is reported as usual. */
  isVisible: boolean;
  onRecorded: (video: RecordedVideo) => void;
}

/** The recorder reports no duration. The bounds cover its latency and a change of the clock. */
function calculateDurationS(startedAtMs: number, stoppedAtMs: number): number {
  const durationS = Math.round((stoppedAtMs - startedAtMs) / 1000);
  return Math.min(MAX_VIDEO_DURATION_S, Math.max(1, durationS));
}

export function useVideoRecording({ cameraRef, isVisible, onRecorded }: VideoRecordingOptions) {
  const { clock } = useServices();
  const [recording, setRecording] = useState<ActiveRecording | null>(null);
  const stoppedAtMsRef = useRef<number | null>(null);

  /** Resolves to the file's URI once the recording has ended, for whatever reason. */
  function recordFile(camera: CameraHandle, startedAtMs: number): Promise<string> {
    stoppedAtMsRef.current = null;
    return new Promise((resolve, reject) => {
      camera
        .startRecording({ maxDurationS: MAX_VIDEO_DURATION_S, onFinish: resolve, onError: reject })
        .then((nativeRecording) => {
          function stopRecording(): void {
            // In the background, the file may be reported long after the recording stopped.
            stoppedAtMsRef.current ??= clock.getNow().getTime();
            nativeRecording.stop();
          }
          setRecording({ startedAtMs, stop: stopRecording });
        }, reject);
    });
  }

  const record = useAction(async () => {
    if (!cameraRef.current) return;
    playHaptic('impact');
    setRecording(null);
    const startedAt = clock.getNow();
    const temporaryUri = await recordFile(cameraRef.current, startedAt.getTime());
    const stoppedAtMs = stoppedAtMsRef.current ?? clock.getNow().getTime();
    const durationS = calculateDurationS(startedAt.getTime(), stoppedAtMs);
    onRecorded({ temporaryUri, capturedAt: startedAt.toISOString(), durationS });
  });

  const activeRecording = record.isRunning ? recording : null;
  useEffect(() => {
    if (!isVisible) activeRecording?.stop();
  }, [isVisible, activeRecording]);

  return { record, activeRecording };
}
