export const archive = {
  archive: 'Archivar',
  restore: 'Restaurar',
  title: '¿Archivar “{{name}}”?',
  confirm: 'Guardar y archivar',
};
