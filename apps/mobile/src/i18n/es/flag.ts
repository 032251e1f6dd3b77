export const flag = {
  zeroSales: 'Venta cero',
  label: {
    mock_location: 'Ubicación simulada',
    impossible_travel: 'Traslado inusual',
    duplicate_photo: 'Foto repetida',
    outside_geofence: 'Fuera del área',
    location_unavailable: 'Sin ubicación',
    clock_adjusted: 'Hora ajustada',
    backdated_check_out: 'Cerrada después',
    captured_after_cancellation: 'Visitada tras cancelar',
  },
  mockLocation: {
    check_in:
      'En la entrada de las {{time}}, el teléfono informó que una app proporcionó su ubicación.',
    check_out:
      'En la salida de las {{time}}, el teléfono informó que una app proporcionó su ubicación.',
  },
  impossibleTravel: {
    check_in:
      'La entrada de las {{time}} fue a {{distance}} de la posición registrada {{duration}} antes, lo que exigiría más de {{speed}}\u00a0km/h.',
    check_out:
      'La salida de las {{time}} fue a {{distance}} de la posición registrada {{duration}} antes, lo que exigiría más de {{speed}}\u00a0km/h.',
  },
  underOneMinute: 'menos de 1\u00a0min',
  outsideGeofence: {
    check_in:
      'La entrada de las {{time}} fue a {{distance}} del punto de venta, con precisión de {{accuracy}}.',
    check_out:
      'La salida de las {{time}} fue a {{distance}} del punto de venta, con precisión de {{accuracy}}.',
  },
  clockAhead: 'A las {{time}}, el reloj del teléfono estaba adelantado {{duration}}.',
  clockBehind: 'A las {{time}}, el reloj del teléfono estaba atrasado {{duration}}.',
  clockDiffered:
    'A las {{time}}, el reloj del teléfono difería más de 10\u00a0min de la hora real.',
  locationUnavailable: 'El teléfono no encontró su ubicación en la salida de las {{time}}.',
  backdatedCheckOut:
    'La visita quedó abierta y se cerró otro día. La salida muestra la última actividad en el punto de venta, a las {{time}}.',
  capturedAfterCancellation:
    'Esta visita se canceló y después llegó una entrada. Puede que el teléfono estuviera sin conexión.',
  duplicatePhoto: 'La foto de las {{time}} es el mismo archivo que una de otra visita.',
  duplicatePhotoOf:
    'La foto de las {{time}} es el mismo archivo que una de la visita a {{store}} del {{date, lowercase}}.',
  openOtherVisit: 'Abrir esa visita',
};
