export const webSurvey = {
  loading: 'Carregando a pesquisa…',
  offline: {
    title: 'Esta pesquisa precisa de conexão',
    message: 'Ela fica pendente e abre aqui assim que houver sinal.',
  },
  failed: {
    title: 'Não foi possível carregar a pesquisa',
    message: 'Ela fica pendente. Tente de novo e avise seu supervisor se continuar acontecendo.',
  },
  crashed: {
    title: 'A pesquisa parou de funcionar',
    message: 'O celular fechou a página e as respostas não foram salvas. Tente de novo.',
  },
  closedTitle: 'Esta visita está encerrada',
  closedMessage: 'Reabra a visita para responder a esta pesquisa.',
  submittedTitle: 'Enviada às {{time}}',
  submittedMessage: 'Se você responder de novo, as novas respostas substituem estas.',
  answerAgain: 'Responder de novo',
  cameraDenied: 'Permita Câmera nas configurações para adicionar fotos a esta pesquisa.',
  linkBlocked: 'Esse link leva para fora da pesquisa, por isso não foi aberto.',
  refusedTitle: 'Estas respostas não foram salvas',
  refusedMessage: {
    too_large: 'Elas são longas demais para enviar. Encurte-as ou avise seu supervisor.',
    invalid_answers: 'A pesquisa enviou algo que o app não consegue salvar. Avise seu supervisor.',
  },
  leaveTitle: 'Sair desta pesquisa?',
  leaveMessage: 'O que você preencheu nesta página será perdido.',
  stay: 'Ficar',
};
