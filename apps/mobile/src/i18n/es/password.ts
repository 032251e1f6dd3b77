export const password = {
  currentPassword: 'Contraseña actual',
  newPassword: 'Nueva contraseña',
  repeatedPassword: 'Repite la nueva contraseña',
  hint: 'Usa {{limit}} caracteres o más. Unas palabras sin relación son fáciles de recordar y difíciles de adivinar.',
  mismatch: 'Las contraseñas no coinciden.',
  save: 'Guardar contraseña',
  saving: 'Guardando…',
  failedTitle: 'No se pudo guardar tu contraseña',
  chooseTitle: 'Elige tu contraseña',
  chooseMessage:
    'Reemplaza tu código de acceso. Desde ahora, úsala para iniciar sesión como {{username}}.',
  alreadyChosen: 'Tu intento anterior se guardó. Escribe esa misma contraseña para continuar.',
  changeTitle: 'Cambiar contraseña',
  changeMessage: 'Necesitas conexión. Si usas otro teléfono, te pedirá iniciar sesión de nuevo.',
  changedTitle: 'Contraseña cambiada',
  changedMessage: 'Usa tu nueva contraseña la próxima vez que inicies sesión.',
  done: 'Listo',
};
