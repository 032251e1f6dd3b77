export const archive = {
  section: 'Archived',
  archive: 'Archive',
  restore: 'Restore',
  title: 'Archive “{{name}}”?',
  confirm: 'Save and archive',
};
