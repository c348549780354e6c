import { object, string } from 'yup';
import { parseEnvironment, type Environment } from '../../environment';
import type { SmsSender } from '../../sms-confirmations/sms-sender';
import type { GatewayConfig } from './gateway-config';
import { createKannelSender } from './kannel-sender';
import { createNetgsmSender } from './netgsm-sender';

const NETGSM_URL = 'https://ext-api.netgsm.com.tr';

const providerSchema = object({ SMS_PROVIDER: string().oneOf(['netgsm', 'kannel'] as const) });

const gatewaySchema = object({
  SMS_GATEWAY_URL: string()
    .matches(
      /^https?:\/\/[^\s@?#]+$/,
      'SMS_GATEWAY_URL must be an HTTP URL without credentials or a query',
    )
    .test('url', 'SMS_GATEWAY_URL must be a valid URL', (url) => !url || URL.canParse(url))
    .required(),
  SMS_USERNAME: string().required(),
  SMS_PASSWORD: string().required(),
  // A gateway refuses an unregistered sender, so the default of `smsSenderName` cannot apply.
  SMS_SENDER_NAME: string().required(),
});

function readGatewayConfig(environment: Environment, defaultUrl?: string): GatewayConfig {
  const variables = parseEnvironment(gatewaySchema, {
    ...environment,
    SMS_GATEWAY_URL: environment.SMS_GATEWAY_URL || defaultUrl,
  });
  return {
    baseUrl: variables.SMS_GATEWAY_URL.replace(/\/$/, ''),
    username: variables.SMS_USERNAME,
    password: variables.SMS_PASSWORD,
  };
}

/** Returns null if `SMS_PROVIDER` is not set. */
export function createSmsSender(environment: Environment): SmsSender | null {
  switch (parseEnvironment(providerSchema, environment).SMS_PROVIDER) {
    case 'netgsm':
      return createNetgsmSender(readGatewayConfig(environment, NETGSM_URL));
    case 'kannel':
      return createKannelSender(readGatewayConfig(environment));
    case undefined:
      return null;
  }
}
