import type { MailConfig } from '../config';
import type { IssuedSignInCode } from '../features/users/secrets';
import { mailSignInCode } from '../mail/sign-in-code-mail';

/**
 * Prints the code, then mails it if the user has an address. A failed mail sets the exit code and
 * does not throw, because the printed code is valid.
 */
export async function deliverSignInCode(
  mailConfig: MailConfig | null,
  issuedCode: IssuedSignInCode,
): Promise<void> {
  const { user, email, code, expiresAt } = issuedCode;
  console.log(`Sign-in code for ${user.username}: ${code} (valid until ${expiresAt})`);
  if (email === null) return;
  if (mailConfig === null) {
    console.warn(`The code was not mailed to ${email}, because SMTP_URL is not set`);
    return;
  }
  try {
    await mailSignInCode(mailConfig, email, issuedCode);
    console.log(`Mailed the code to ${email}`);
  } catch (error) {
    console.error(`The code is valid, but mailing it to ${email} failed: ${String(error)}`);
    process.exitCode = 1;
  }
}
