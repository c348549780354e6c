import { act, screen, waitFor } from '@testing-library/react-native';
import { getReplicaName } from '../../apps/mobile/src/features/sync/connection-provider';
import { createOwner, readLatestCode } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

describe('a session that the server has ended', () => {
  /** Queues a ₺75 expense offline, revokes the session and reconnects. */
  async function revokeSessionWithQueuedExpense() {
    const owner = await createOwner(server);
    await purchaseDevice(owner);
    const phone = createPhone(owner);
    renderApp(phone);
    await pressControl('Expense');
    await fillField('Amount', '75');
    act(() => phone.fakePlatform.setConnected(false));
    await pressControl(/₺75/);
    await waitFor(() => expect(screen.queryByLabelText('Amount')).toBeNull());

    await owner.api.auth.signOut.mutate();
    act(() => phone.fakePlatform.setConnected(true));
    await screen.findByText(/your unsynced changes are kept/);
    return { owner, phone };
  }

  it.each(['device', 'cacheEntry'])('erases the rows of the table %s', async (tableName) => {
    const { owner, phone } = await revokeSessionWithQueuedExpense();

    const replica = await phone.sqlite.openDatabase(getReplicaName(owner.userId));

    expect(await replica.executeStatement(`select * from ${tableName}`, [])).toEqual([]);
  });

  it("syncs the queued mutations at the user's next sign-in", async () => {
    const { owner, phone } = await revokeSessionWithQueuedExpense();

    await pressControl('Send code');
    await screen.findByText('Check your e-mail');
    await fillField('Sign-in code', await readLatestCode(server, owner.email));

    const replica = await phone.sqlite.openDatabase(getReplicaName(owner.userId));
    await waitFor(async () =>
      expect(await replica.executeStatement('select name, status from outbox', [])).toEqual([
        { name: 'cash.add', status: 'acknowledged' },
      ]),
    );
  });
});
