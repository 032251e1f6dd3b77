export const webSurvey = {
  loading: 'Cargando la encuesta…',
  offline: {
    title: 'Esta encuesta necesita conexión',
    message: 'Queda pendiente y se abre aquí en cuanto tengas señal.',
  },
  failed: {
    title: 'No se pudo cargar esta encuesta',
    message: 'Queda pendiente. Inténtalo de nuevo y avisa a tu supervisor si sigue pasando.',
  },
  crashed: {
    title: 'La encuesta dejó de funcionar',
    message: 'Tu teléfono cerró la página y las respuestas no se guardaron. Inténtalo de nuevo.',
  },
  closedTitle: 'Esta visita está cerrada',
  closedMessage: 'Reingresa a la visita para responder esta encuesta.',
  submittedTitle: 'Enviada a las {{time}}',
  submittedMessage: 'Si respondes de nuevo, las nuevas respuestas reemplazan a estas.',
  answerAgain: 'Responder de nuevo',
  cameraDenied: 'Permite Cámara en los ajustes para agregar fotos a esta encuesta.',
  linkBlocked: 'Ese enlace lleva fuera de la encuesta, así que no se abrió.',
  refusedTitle: 'Estas respuestas no se guardaron',
  refusedMessage: {
    too_large: 'Son demasiado largas para enviarse. Acórtalas o avisa a tu supervisor.',
    invalid_answers: 'La encuesta envió algo que la app no puede guardar. Avisa a tu supervisor.',
  },
  leaveTitle: '¿Salir de esta encuesta?',
  leaveMessage: 'Se perderá lo que escribiste en esta página.',
  stay: 'Quedarme',
};
