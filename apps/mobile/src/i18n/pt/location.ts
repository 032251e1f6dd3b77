export const location = {
  locating: 'Buscando sua localização…',
  locateAgain: 'Localizar',
  turnOn: 'Ativar localização',
  distance: 'Distância',
  accuracy: 'Precisão',
  accuracyValue: '±{{distance}}',
  storeArea: 'Área do PDV',
  problem: {
    permission_denied: {
      title: 'Permita a localização para fazer check-in',
      message:
        'Ela confirma que você está no PDV e só é usada com o app aberto. Nas configurações, permita a Localização durante o uso do app.',
    },
    permission_approximate: {
      title: 'Permita a localização precisa',
      message:
        'Uma localização aproximada não confirma que você está no ponto de venda. Nas configurações, escolha Localização e ative a localização precisa.',
    },
    services_off: {
      title: 'A localização está desativada',
      message: 'Ative a localização do celular para confirmar que você está no ponto de venda.',
    },
    timeout: {
      title: 'Sua localização não foi encontrada',
      message: 'Chegue perto de uma porta ou janela e tente de novo.',
    },
    imprecise: {
      title: 'Localização muito imprecisa. Vá para fora e tente de novo.',
      message: 'Seu celular precisa estar a céu aberto.',
    },
  },
};
