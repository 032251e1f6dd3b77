export const archive = {
  section: 'Archivados',
  archive: 'Archivar',
  restore: 'Restaurar',
  title: '¿Archivar “{{name}}”?',
  confirm: 'Guardar y archivar',
};
