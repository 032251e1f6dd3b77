export const camera = {
  evidence: 'Evidence',
  questionSubtitle: '{{survey}} · question {{number}}',
  takePhoto: 'Take photo',
  switchCamera: 'Switch camera',
  turnFlashOn: 'Turn flash on',
  turnFlashOff: 'Turn flash off',
  preview: 'Photo preview',
  retake: 'Retake',
  keep: 'Keep',
  captureFailed: 'The photo wasn’t taken. Try again.',
  permissionTitle: 'Allow the camera to take photos',
  permissionMessage:
    'Photos are the evidence of your visit. In settings, allow Camera for this app.',
  unavailableTitle: 'The camera couldn’t start',
  unavailableMessage: 'Close any other app that is using it, then try again.',
  closedTitle: 'This visit is closed',
  closedMessage: 'Re-enter the visit to add evidence.',
};
