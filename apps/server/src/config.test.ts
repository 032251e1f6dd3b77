import { describe, expect, it } from 'vitest';
import { readConfig, readMailConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/field_visit',
  JWT_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: '/var/media',
};

describe('readConfig', () => {
  it.each([
    ['DATABASE_URL', undefined],
    ['MEDIA_DIRECTORY', ''],
    ['JWT_SECRET', 'x'.repeat(31)],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXIES', '10.0.0.0/8, proxy.example.com'],
    ['TIME_ZONE', 'Mexico City'],
    ['CURRENCY', 'pesos'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});

describe('readMailConfig', () => {
  it.each([
    ['SMTP_URL', { SMTP_URL: 'mail.example.com:587', MAIL_FROM: 'no-reply@example.com' }],
    [
      'MAIL_LANGUAGE',
      {
        SMTP_URL: 'smtps://mail.example.com',
        MAIL_FROM: 'no-reply@example.com',
        MAIL_LANGUAGE: 'fr',
      },
    ],
    ['MAIL_FROM', { SMTP_URL: 'smtps://mail.example.com' }],
  ])('names %s in %o', (name, environment) => {
    expect(() => readMailConfig(environment)).toThrow(name);
  });
});
