export const location = {
  locating: 'Buscando tu ubicación…',
  locateAgain: 'Ubicarme',
  turnOn: 'Activar ubicación',
  distance: 'Distancia',
  accuracy: 'Precisión',
  accuracyValue: '±{{distance}}',
  storeArea: 'Área del PDV',
  problem: {
    permission_denied: {
      title: 'Permite la ubicación para registrar tu entrada',
      message:
        'Confirma que estás en el PDV y solo se usa con la app abierta. En los ajustes, elige Ubicación y permítela mientras usas la app.',
    },
    permission_approximate: {
      title: 'Permite la ubicación precisa',
      message:
        'Una ubicación aproximada no confirma que estás en el punto de venta. En los ajustes, elige Ubicación y activa la ubicación precisa.',
    },
    services_off: {
      title: 'La ubicación está desactivada',
      message: 'Activa la ubicación de tu teléfono para confirmar que estás en el punto de venta.',
    },
    timeout: {
      title: 'No se encontró tu ubicación',
      message: 'Acércate a una puerta o ventana e inténtalo de nuevo.',
    },
    imprecise: {
      title: 'Ubicación muy imprecisa. Sal al exterior y reintenta.',
      message: 'Tu teléfono necesita estar a cielo abierto.',
    },
  },
};
