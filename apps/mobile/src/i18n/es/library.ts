export const library = {
  title: 'Catálogo',
  section: {
    stores: 'PDV',
    surveys: 'Encuestas',
    products: 'Productos',
  },
  import: 'Importar',
};
