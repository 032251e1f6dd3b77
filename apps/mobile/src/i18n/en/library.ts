export const library = {
  title: 'Library',
  section: { stores: 'Stores', surveys: 'Surveys', products: 'Products' },
  import: 'Import',
};
