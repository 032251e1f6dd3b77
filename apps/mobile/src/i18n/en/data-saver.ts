export const dataSaver = {
  title: 'Data saver',
  message: 'Choose what waits for Wi-Fi. Check-ins and answers are always sent at once.',
  value: { off: 'Off', videos: 'Videos', media: 'All media' },
  option: {
    off: 'Send everything on any connection',
    videos: 'Send videos on Wi-Fi only',
    media: 'Send all media on Wi-Fi only',
  },
  waitingSection: 'Waiting for Wi-Fi',
  waitingMessage:
    'Everything is saved on this phone. Some files wait for Wi-Fi because Data saver is on in Profile.',
};
