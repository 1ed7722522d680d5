import { createAccountStorage } from '@/lib/account-storage';
import { createFakeSecurityService } from '@test/services/security';

it('clears keys that an earlier launch stored, and no others', async () => {
  const { secureStore } = createFakeSecurityService();
  await secureStore.setItem('app-lock', 'on');
  await createAccountStorage(secureStore).setItem('draft', 'text');

  await createAccountStorage(secureStore).clear();

  expect([...secureStore.items.keys()]).toEqual(['app-lock']);
});

it('clears writes that were still in progress', async () => {
  const { secureStore } = createFakeSecurityService();
  const storage = createAccountStorage(secureStore);

  await Promise.all([
    storage.setItem('first', '1'),
    storage.setItem('second', '2'),
    storage.clear(),
  ]);

  expect(secureStore.items.size).toBe(0);
});
