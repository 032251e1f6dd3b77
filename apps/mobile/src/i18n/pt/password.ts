export const password = {
  currentPassword: 'Senha atual',
  newPassword: 'Nova senha',
  repeatedPassword: 'Repita a nova senha',
  hint: 'Use {{limit}} caracteres ou mais. Algumas palavras sem relação são fáceis de lembrar e difíceis de adivinhar.',
  mismatch: 'As senhas são diferentes.',
  save: 'Salvar senha',
  saving: 'Salvando…',
  failedTitle: 'Não foi possível salvar sua senha',
  chooseTitle: 'Escolha sua senha',
  chooseMessage:
    'Ela substitui seu código de acesso. A partir de agora, use-a para entrar como {{username}}.',
  alreadyChosen: 'Sua tentativa anterior foi salva. Digite a mesma senha para continuar.',
  changeTitle: 'Alterar senha',
  changeMessage: 'É preciso conexão. Se você usa outro celular, ele pedirá para entrar de novo.',
  changedTitle: 'Senha alterada',
  changedMessage: 'Use a nova senha na próxima vez que entrar.',
  done: 'Pronto',
};
