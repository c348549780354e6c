import { number, object, string } from 'yup';
import { parseEnvironment, type Environment } from './environment';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin that phones and customers reach the server at, without a trailing slash. */
  publicUrl: string;
  /** The root of every key that the server derives. */
  secret: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  maxRequestsPerMinute: number;
  /** The number of codes that one client may request or enter, over all server processes. */
  maxSignInRequestsPerHour: number;
  logLevel: string;
  smsSenderName: string;
  /** The number of SMS messages that all stores of one owner may send on one day in Istanbul. */
  smsDailyQuota: number;
  smsTimeoutMs: number;
}

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

const environmentSchema = object({
  DATABASE_URL: string().required(),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65_535).default(3000),
  PUBLIC_URL: string()
    .matches(
      /^https?:\/\/[^/\s]+\/?$/,
      'PUBLIC_URL must be an origin, such as https://shop.example.com',
    )
    .required(),
  APP_SECRET: string().min(32).required(),
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  MAX_REQUESTS_PER_MINUTE: number().integer().positive().default(6000),
  MAX_SIGN_IN_REQUESTS_PER_HOUR: number().integer().positive().default(100),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
  SMS_SENDER_NAME: string().default('PhoneShop'),
  SMS_DAILY_QUOTA: number().integer().min(0).default(100),
  SMS_TIMEOUT_MS: number().integer().positive().max(30_000).default(10_000),
});

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick(['DATABASE_URL']), environment).DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    secret: variables.APP_SECRET,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    maxSignInRequestsPerHour: variables.MAX_SIGN_IN_REQUESTS_PER_HOUR,
    logLevel: variables.LOG_LEVEL,
    smsSenderName: variables.SMS_SENDER_NAME,
    smsDailyQuota: variables.SMS_DAILY_QUOTA,
    smsTimeoutMs: variables.SMS_TIMEOUT_MS,
  };
}
