import { expect } from '@playwright/test';

/** Requests the deletion of `account`, completes it with an administrator's `api`, and waits for the job. */
export async function eraseAccount(api, account) {
  async function findRequest() {
    const { deletionRequests } = await api.get('/admin/deletion-requests');
    return deletionRequests.find(({ userId }) => userId === account.user.id);
  }

  await account.api.post('/deletion-requests');
  await api.post(`/admin/deletion-requests/${(await findRequest()).id}/complete`);
  await expect.poll(findRequest).toBeUndefined();
}
