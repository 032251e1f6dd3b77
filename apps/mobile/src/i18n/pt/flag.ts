export const flag = {
  zeroSales: 'Venda zero',
  label: {
    mock_location: 'Localização simulada',
    impossible_travel: 'Trajeto incomum',
    duplicate_photo: 'Foto repetida',
    outside_geofence: 'Fora da área',
    location_unavailable: 'Sem localização',
    clock_adjusted: 'Hora ajustada',
    backdated_check_out: 'Encerrada depois',
    captured_after_cancellation: 'Visitada após cancelar',
  },
  mockLocation: {
    check_in: 'No check-in das {{time}}, o celular informou que um app forneceu a localização.',
    check_out: 'No check-out das {{time}}, o celular informou que um app forneceu a localização.',
  },
  impossibleTravel: {
    check_in:
      'O check-in das {{time}} foi a {{distance}} da posição registrada {{duration}} antes, o que exigiria mais de {{speed}}\u00a0km/h.',
    check_out:
      'O check-out das {{time}} foi a {{distance}} da posição registrada {{duration}} antes, o que exigiria mais de {{speed}}\u00a0km/h.',
  },
  underOneMinute: 'menos de 1\u00a0min',
  outsideGeofence: {
    check_in:
      'O check-in das {{time}} foi a {{distance}} do ponto de venda, com precisão de {{accuracy}}.',
    check_out:
      'O check-out das {{time}} foi a {{distance}} do ponto de venda, com precisão de {{accuracy}}.',
  },
  clockAhead: 'Às {{time}}, o relógio do celular estava {{duration}} adiantado.',
  clockBehind: 'Às {{time}}, o relógio do celular estava {{duration}} atrasado.',
  clockDiffered: 'Às {{time}}, o relógio do celular diferia mais de 10\u00a0min da hora real.',
  locationUnavailable: 'O celular não encontrou a localização no check-out das {{time}}.',
  backdatedCheckOut:
    'A visita ficou aberta e foi encerrada em outro dia. O check-out mostra a última atividade no ponto de venda, às {{time}}.',
  capturedAfterCancellation:
    'Esta visita foi cancelada e depois chegou um check-in. O celular podia estar sem conexão.',
  duplicatePhoto: 'A foto das {{time}} é o mesmo arquivo de uma foto de outra visita.',
  duplicatePhotoOf:
    'A foto das {{time}} é o mesmo arquivo de uma foto da visita a {{store}} de {{date, lowercase}}.',
  openOtherVisit: 'Abrir essa visita',
};
