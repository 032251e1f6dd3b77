export const dataSaver = {
  title: 'Economia de dados',
  message: 'Escolha o que espera pelo Wi-Fi. Check-ins e respostas são sempre enviados na hora.',
  value: {
    off: 'Não',
    videos: 'Vídeos',
    media: 'Tudo',
  },
  option: {
    off: 'Enviar tudo em qualquer conexão',
    videos: 'Enviar vídeos só no Wi-Fi',
    media: 'Enviar fotos e vídeos só no Wi-Fi',
  },
  waitingSection: 'Aguardando Wi-Fi',
  waitingMessage:
    'Tudo está salvo neste celular. Alguns arquivos aguardam o Wi-Fi porque a Economia de dados está ativada no Perfil.',
};
