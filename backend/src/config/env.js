import { createSecretKey } from 'node:crypto';
import { SECOND_MS } from '@komora/domain/time';
import dotenv from 'dotenv';
import { number, string } from 'yup';
import { readOutageSettings } from './outageSettings.js';
import { readVariable } from './readVariable.js';
import { readScheduleSettings } from './scheduleSettings.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const portSchema = number().integer().min(0).max(65535);
const countSchema = number().integer().positive();
const databaseUrlSchema = string()
  .required('DATABASE_URL must be set, as postgres://user:password@host:5432/database')
  .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://');
const accessTokenSecretSchema = string()
  .required('ACCESS_TOKEN_SECRET must be set; generate it with `openssl rand -hex 32`')
  .min(32);

/** Returns the process environment, completed from backend/.env if that file exists. */
export function loadEnvironment() {
  dotenv.config({ path: new URL('../../.env', import.meta.url), quiet: true });
  return process.env;
}

/** Reads the settings that the API, the worker and the admin command share. */
export function readConfig(env) {
  return {
    databaseUrl: readVariable(env, 'DATABASE_URL', databaseUrlSchema),
    databasePoolSize: readVariable(env, 'DATABASE_POOL_SIZE', countSchema.default(10)),
    logLevel: readVariable(
      env,
      'LOG_LEVEL',
      string().lowercase().oneOf(LOG_LEVELS).default('info'),
    ),
    metricsHost: readVariable(env, 'METRICS_HOST', string().default('127.0.0.1')),
    metricsPort: readVariable(env, 'METRICS_PORT', portSchema),
    ...readOutageSettings(env),
    ...readScheduleSettings(env),
  };
}

/** Reads the settings of an API process: the shared ones and those for serving requests. */
export function readApiConfig(env) {
  return {
    ...readConfig(env),
    host: readVariable(env, 'HOST', string().default('127.0.0.1')),
    port: readVariable(env, 'PORT', portSchema.default(3000)),
    // Given a string, jsonwebtoken would derive this key object on every request.
    accessTokenKey: createSecretKey(
      readVariable(env, 'ACCESS_TOKEN_SECRET', accessTokenSecretSchema),
      'utf8',
    ),
    trustedProxyCount: readVariable(
      env,
      'TRUSTED_PROXY_COUNT',
      number().integer().min(0).default(0),
    ),
    requestsPerMinute: readVariable(env, 'REQUESTS_PER_MINUTE', countSchema.default(600)),
    gatewayPollTimeoutMs: 25 * SECOND_MS,
  };
}
