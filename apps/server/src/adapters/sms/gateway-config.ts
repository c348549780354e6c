export interface GatewayConfig {
  /** Without a trailing slash. */
  baseUrl: string;
  username: string;
  password: string;
}
