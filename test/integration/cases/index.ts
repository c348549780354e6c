import { ACCOUNT_CASES } from './accounts';
import { FILE_CASES } from './files';
import { STOCK_CASES } from './stock';
import { TRADING_CASES } from './trading';

export const ENDPOINT_CASES = [...ACCOUNT_CASES, ...FILE_CASES, ...STOCK_CASES, ...TRADING_CASES];

export const AUTHENTICATED_CASES = ENDPOINT_CASES.filter(
  ({ permission }) => permission !== 'public',
);
export const STORE_CASES = AUTHENTICATED_CASES.filter(
  ({ permission }) => permission !== 'signedIn',
);
export const RESTRICTED_CASES = STORE_CASES.filter(({ permission }) => permission !== 'member');
