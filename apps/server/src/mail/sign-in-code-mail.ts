import { createTransport } from 'nodemailer';
import type { MailConfig } from '../config';
import type { IssuedSignInCode } from '../features/users/secrets';
import { SIGN_IN_CODE_TEXTS } from './sign-in-code-texts';

/** Resolves once the SMTP server has accepted the message. */
export async function mailSignInCode(
  { smtpUrl, from, language }: MailConfig,
  address: string,
  issuedCode: IssuedSignInCode,
): Promise<void> {
  const { subject, buildBody } = SIGN_IN_CODE_TEXTS[language];
  await createTransport(smtpUrl).sendMail({
    from,
    to: { name: issuedCode.user.fullName, address },
    subject,
    text: buildBody(issuedCode),
  });
}
