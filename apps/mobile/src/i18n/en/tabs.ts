/** By route name. */
export const tabs = {
  index: 'Today',
  summary: 'Summary',
  inbox: 'Inbox',
  profile: 'Profile',
  team: 'Team',
  plan: 'Plan',
  library: 'Library',
};
