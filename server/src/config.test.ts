import { expect, it } from 'vitest';
import { googleConfigSchema, parseConfig, speechConfigSchema } from './config';

it('names a variable that is empty', () => {
  const environment = { SPEECH_BASE_URL: '', SPEECH_MODEL: 'whisper' };

  expect(() => parseConfig(speechConfigSchema, environment)).toThrow(
    'SPEECH_BASE_URL is not set. See .env.example.',
  );
});

it('says why a variable is invalid', () => {
  const environment = { SPEECH_BASE_URL: 'http://127.0.0.1:8080', SPEECH_MODEL: 'whisper' };

  expect(() => parseConfig(speechConfigSchema, environment)).toThrow(
    'SPEECH_BASE_URL is invalid (must end in /v1)',
  );
});

it('accepts a URL with a trailing slash', () => {
  const environment = { SPEECH_BASE_URL: 'http://127.0.0.1:8080/v1/', SPEECH_MODEL: 'whisper' };

  const config = parseConfig(speechConfigSchema, environment);

  expect(config.SPEECH_BASE_URL).toBe('http://127.0.0.1:8080/v1');
});

it('splits a list at commas and spaces', () => {
  const config = parseConfig(googleConfigSchema, { GOOGLE_CLIENT_IDS: 'ios, android,' });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(['ios', 'android']);
});
