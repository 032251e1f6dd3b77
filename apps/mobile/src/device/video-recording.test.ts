import { startVideoRecording } from './video-recording';

async function startRecording() {
  const recorder = { startRecording: jest.fn(), stopRecording: jest.fn(async () => undefined) };
  const output = { setOutputSettings: jest.fn(), createRecorder: jest.fn(async () => recorder) };
  const options = { maxDurationS: 60, onFinish: jest.fn(), onError: jest.fn() };
  const recording = await startVideoRecording(output, options);
  const [reportFinish, reportError] = recorder.startRecording.mock.lastCall;
  return { ...options, output, recorder, recording, reportFinish, reportError };
}

describe('startVideoRecording', () => {
  it('selects H.264 before it creates the recorder', async () => {
    const { setOutputSettings, createRecorder } = (await startRecording()).output;

    expect(setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
    expect(setOutputSettings.mock.invocationCallOrder[0]).toBeLessThan(
      createRecorder.mock.invocationCallOrder[0],
    );
  });

  it('gives the recorder the duration limit', async () => {
    const { output } = await startRecording();

    expect(output.createRecorder).toHaveBeenCalledWith({ maxDuration: 60 });
  });

  it.each(['stopped', 'max-duration-reached'])('reports the file for reason %s', async (reason) => {
    const { reportFinish, onFinish } = await startRecording();

    reportFinish('/cache/1.mp4', reason);

    expect(onFinish).toHaveBeenCalledWith('file:///cache/1.mp4');
  });

  it("reports the recorder's error", async () => {
    const { reportError, onError } = await startRecording();

    reportError(new Error('Encoder failed'));

    expect(onError).toHaveBeenCalledWith(new Error('Encoder failed'));
  });

  it('stops the recorder', async () => {
    const { recorder, recording } = await startRecording();

    recording.stop();

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('reports no error for stopping a recording that has already ended', async () => {
    const { recorder, recording, onError } = await startRecording();
    recorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

    recording.stop();
    await new Promise(setImmediate);

    expect(onError).not.toHaveBeenCalled();
  });
});
