export const tabs = {
  today: 'Today',
  profile: 'Profile',
};
