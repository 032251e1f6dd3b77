export const archive = {
  archive: 'Archive',
  restore: 'Restore',
  title: 'Archive “{{name}}”?',
  confirm: 'Save and archive',
};
