import type { LanguageCode } from '@field-visit/domain';
import { SIGN_IN_CODE_LIFETIME_HOURS } from '../features/auth/sign-in-codes';
import type { IssuedSignInCode } from '../features/users/secrets';

interface SignInCodeTexts {
  subject: string;
  buildBody: (issuedCode: IssuedSignInCode) => string;
}

export const SIGN_IN_CODE_TEXTS: Record<LanguageCode, SignInCodeTexts> = {
  en: {
    subject: 'Your Field Visit sign-in code',
    buildBody: ({ user, code }) => `Hello ${user.fullName},

Open Field Visit and sign in with:

  Username: ${user.username}
  Password: ${code}

The app then asks you to choose your own password.
This code works for ${SIGN_IN_CODE_LIFETIME_HOURS} hours, or until you have chosen one.
If it has expired, ask your supervisor for a new one.
`,
  },
  es: {
    subject: 'Tu código de acceso a Field Visit',
    buildBody: ({ user, code }) => `Hola, ${user.fullName}:

Abre Field Visit e inicia sesión con:

  Usuario: ${user.username}
  Contraseña: ${code}

Después, la app te pedirá que elijas tu propia contraseña.
Este código sirve por ${SIGN_IN_CODE_LIFETIME_HOURS} horas o hasta que la elijas.
Si ya venció, pide uno nuevo a tu supervisor.
`,
  },
  pt: {
    subject: 'Seu código de acesso ao Field Visit',
    buildBody: ({ user, code }) => `Olá, ${user.fullName},

Abra o Field Visit e entre com:

  Usuário: ${user.username}
  Senha: ${code}

Em seguida, o app pedirá que você escolha sua própria senha.
Este código vale por ${SIGN_IN_CODE_LIFETIME_HOURS} horas ou até você escolher uma.
Se ele expirou, peça um novo ao seu supervisor.
`,
  },
};
