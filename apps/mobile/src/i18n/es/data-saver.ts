export const dataSaver = {
  title: 'Ahorro de datos',
  message:
    'Elige qué espera al Wi-Fi. Las entradas y las respuestas siempre se envían de inmediato.',
  value: {
    off: 'No',
    videos: 'Videos',
    media: 'Todo',
  },
  option: {
    off: 'Enviar todo con cualquier conexión',
    videos: 'Enviar videos solo con Wi-Fi',
    media: 'Enviar fotos y videos solo con Wi-Fi',
  },
  waitingSection: 'Esperando Wi-Fi',
  waitingMessage:
    'Todo está guardado en este teléfono. Algunos archivos esperan al Wi-Fi porque el Ahorro de datos está activado en Perfil.',
};
