export const REGISTRY_URL = 'https://www.turkiye.gov.tr/imei-sorgulama';

/** Subdomains are allowed because the page can redirect to the e-Devlet sign-in. */
export function isRegistryUrl(url: string): boolean {
  return /^https:\/\/([a-z\d-]+\.)*turkiye\.gov\.tr([/?#]|$)/i.test(url);
}
