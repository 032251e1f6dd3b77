export const archive = {
  archive: 'Arquivar',
  restore: 'Restaurar',
  title: 'Arquivar “{{name}}”?',
  confirm: 'Salvar e arquivar',
};
