export const webSurvey = {
  loading: 'Loading the survey…',
  offline: {
    title: 'This survey needs a connection',
    message: 'It stays pending, and opens here as soon as you have signal.',
  },
  failed: {
    title: 'Couldn’t load this survey',
    message: 'It stays pending. Try again, and tell your supervisor if it keeps happening.',
  },
  crashed: {
    title: 'The survey stopped working',
    message: 'Your phone closed the page, so its answers were not saved. Try again.',
  },
  closedTitle: 'This visit is closed',
  closedMessage: 'Re-enter the visit to answer this survey.',
  submittedTitle: 'Submitted at {{time}}',
  submittedMessage: 'If you answer again, the new answers replace these.',
  answerAgain: 'Answer again',
  cameraDenied: 'Allow Camera in settings to add photos to this survey.',
  linkBlocked: 'That link leads outside the survey, so it wasn’t opened.',
  refusedTitle: 'These answers weren’t saved',
  refusedMessage: {
    too_large: 'They are too long to send. Shorten them, or tell your supervisor.',
    invalid_answers: 'The survey sent something the app can’t save. Tell your supervisor.',
  },
  leaveTitle: 'Leave this survey?',
  leaveMessage: 'Anything you have entered on this page will be lost.',
  stay: 'Stay',
};
