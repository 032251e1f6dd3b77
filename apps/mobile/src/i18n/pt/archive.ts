export const archive = {
  section: 'Arquivados',
  archive: 'Arquivar',
  restore: 'Restaurar',
  title: 'Arquivar “{{name}}”?',
  confirm: 'Salvar e arquivar',
};
