export const location = {
  locating: 'Finding your location…',
  locateAgain: 'Locate again',
  turnOn: 'Turn on location',
  distance: 'Distance',
  accuracy: 'Accuracy',
  accuracyValue: '±{{distance}}',
  storeArea: 'Store area',
  problem: {
    permission_denied: {
      title: 'Allow location to check in',
      message:
        'Location confirms that you are at the store. It is used only while the app is in use. In settings, choose Location, then While using the app.',
    },
    permission_approximate: {
      title: 'Allow precise location',
      message:
        'An approximate location can’t confirm that you are at the store. In settings, choose Location, then turn on precise location.',
    },
    services_off: {
      title: 'Location is turned off',
      message: 'Turn on your phone’s location to confirm that you are at the store.',
    },
    timeout: {
      title: 'Couldn’t find your location',
      message: 'Move near a door or window, then locate again.',
    },
    imprecise: {
      title: 'Location too imprecise, move outdoors and retry.',
      message: 'Your phone needs a clearer view of the sky.',
    },
  },
};
