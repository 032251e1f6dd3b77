export const library = {
  title: 'Catálogo',
  section: {
    stores: 'PDVs',
    surveys: 'Pesquisas',
    products: 'Produtos',
  },
  import: 'Importar',
};
