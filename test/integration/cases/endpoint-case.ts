import type { RequiredPermission } from '@phone-shop/domain';
import type { ApiMember } from '../../../dev/demo/store-client';
import type { TestServer } from '../../support/test-server';
import type { EndpointInput } from '../support/call-endpoint';

export interface CaseContext {
  server: TestServer;
  /** The store's owner, for the records that the member may not create. */
  owner: ApiMember;
}

/** Creates the records that the endpoint needs, and returns an input that is valid for `member`. */
type InputFactory = (
  member: ApiMember,
  context: CaseContext,
) => EndpointInput | Promise<EndpointInput>;

export interface EndpointCase {
  name: string;
  /** The product's rule. It is written here, and never read from the operation's declaration. */
  permission: 'public' | 'signedIn' | RequiredPermission;
  createInput: InputFactory;
}

/** The input of a case that needs a membership gets the member's `storeId`. */
export function defineCase(
  name: string,
  permission: EndpointCase['permission'],
  createFields: InputFactory = () => ({}),
): EndpointCase {
  if (permission === 'public' || permission === 'signedIn') {
    return { name, permission, createInput: createFields };
  }
  return {
    name,
    permission,
    createInput: async (member, context) => ({
      storeId: member.storeId,
      ...(await createFields(member, context)),
    }),
  };
}
