const { withAndroidManifest } = require('expo/config-plugins');

const CAPTURE_ACTIONS = [
  'android.media.action.IMAGE_CAPTURE',
  'android.media.action.VIDEO_CAPTURE',
];

/** From Android 11, a web page's `capture` input does nothing unless camera apps are queryable. */
module.exports = function withCaptureQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries ?? [];
    // `expo prebuild` may run again on a manifest that already has these intents.
    const otherIntents = (queries.intent ?? []).filter(
      ({ action }) => !CAPTURE_ACTIONS.includes(action?.[0].$['android:name']),
    );
    const captureIntents = CAPTURE_ACTIONS.map((name) => ({
      action: [{ $: { 'android:name': name } }],
    }));
    manifest.queries = [
      { ...queries, intent: [...otherIntents, ...captureIntents] },
      ...otherQueries,
    ];
    return manifestConfig;
  });
};
