import { createTransport } from 'nodemailer';
import type { MailConfig } from '../config';
import { SIGN_IN_CODE_LIFETIME_HOURS } from '../features/auth/sign-in-codes';
import type { IssuedSignInCode } from '../features/users/administration';

function buildText({ user, code }: IssuedSignInCode): string {
  return [
    `Hello ${user.fullName},`,
    '',
    'Open Field Visit and sign in with:',
    '',
    `  Username: ${user.username}`,
    `  Password: ${code}`,
    '',
    'The app then asks you to choose your own password.',
    `This code works for ${SIGN_IN_CODE_LIFETIME_HOURS} hours, or until you have chosen one.`,
    'If it has expired, ask your supervisor for a new one.',
    '',
  ].join('\n');
}

/** Resolves once the SMTP server has accepted the message. */
export async function mailSignInCode(
  { smtpUrl, from }: MailConfig,
  address: string,
  issuedCode: IssuedSignInCode,
): Promise<void> {
  await createTransport(smtpUrl).sendMail({
    from,
    to: { name: issuedCode.user.fullName, address },
    subject: 'Your Field Visit sign-in code',
    text: buildText(issuedCode),
  });
}
