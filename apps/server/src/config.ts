import { isIP } from 'node:net';
import path from 'node:path';
import { findLanguage, LANGUAGE_CODES, type LanguageCode } from '@field-visit/domain';

const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

export interface Config {
  databaseUrl: string;
  jwtSecret: string;
  mediaDirectory: string;
  host: string;
  port: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is used. */
  trustedProxies: string;
  timeZone: string;
  currency: string;
}

export interface MailConfig {
  smtpUrl: string;
  from: string;
  language: LanguageCode;
}

export function getRequiredVariable(environment: NodeJS.ProcessEnv, name: string): string {
  const value = environment[name];
  if (!value) throw new Error(`The environment variable ${name} is required`);
  return value;
}

function readJwtSecret(environment: NodeJS.ProcessEnv): string {
  const secret = getRequiredVariable(environment, 'JWT_SECRET');
  if (secret.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(
      `JWT_SECRET must have at least ${MIN_JWT_SECRET_LENGTH} characters, received ${secret.length}`,
    );
  }
  return secret;
}

function readPort({ PORT = '3000' }: NodeJS.ProcessEnv): number {
  if (!/^\d+$/.test(PORT) || Number(PORT) > MAX_PORT) {
    throw new Error(`PORT must be an integer between 0 and ${MAX_PORT}, received "${PORT}"`);
  }
  return Number(PORT);
}

function readTrustedProxies({ TRUSTED_PROXIES = 'loopback' }: NodeJS.ProcessEnv): string {
  const isValid = (entry: string) => entry === 'loopback' || isIP(entry.replace(/\/\d+$/, '')) > 0;
  if (!TRUSTED_PROXIES.split(',').every((entry) => isValid(entry.trim()))) {
    throw new Error(
      `TRUSTED_PROXIES must list IP addresses, CIDR ranges or loopback, received "${TRUSTED_PROXIES}"`,
    );
  }
  return TRUSTED_PROXIES;
}

export function readTimeZone({ TIME_ZONE }: NodeJS.ProcessEnv): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: TIME_ZONE }).resolvedOptions().timeZone;
  } catch {
    throw new Error(`TIME_ZONE must be an IANA time zone name, received "${TIME_ZONE}"`);
  }
}

function readCurrency({ CURRENCY = 'USD' }: NodeJS.ProcessEnv): string {
  if (!Intl.supportedValuesOf('currency').includes(CURRENCY)) {
    throw new Error(`CURRENCY must be an ISO 4217 code such as MXN, received "${CURRENCY}"`);
  }
  return CURRENCY;
}

function readMailLanguage({ MAIL_LANGUAGE = 'en' }: NodeJS.ProcessEnv): LanguageCode {
  const language = findLanguage(MAIL_LANGUAGE);
  if (!language) {
    throw new Error(
      `MAIL_LANGUAGE must be one of ${LANGUAGE_CODES.join(', ')}, received "${MAIL_LANGUAGE}"`,
    );
  }
  return language;
}

/** Null when `SMTP_URL` is not set. The error omits the value, which may hold a password. */
export function readMailConfig(environment: NodeJS.ProcessEnv): MailConfig | null {
  const smtpUrl = environment.SMTP_URL;
  if (!smtpUrl) return null;
  if (!/^smtps?:\/\/./.test(smtpUrl) || !URL.canParse(smtpUrl)) {
    throw new Error('SMTP_URL must be a URL that starts with smtp:// or smtps://');
  }
  return {
    smtpUrl,
    from: getRequiredVariable(environment, 'MAIL_FROM'),
    language: readMailLanguage(environment),
  };
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return {
    databaseUrl: getRequiredVariable(environment, 'DATABASE_URL'),
    jwtSecret: readJwtSecret(environment),
    mediaDirectory: path.resolve(getRequiredVariable(environment, 'MEDIA_DIRECTORY')),
    host: environment.HOST ?? '127.0.0.1',
    port: readPort(environment),
    trustedProxies: readTrustedProxies(environment),
    timeZone: readTimeZone(environment),
    currency: readCurrency(environment),
  };
}
