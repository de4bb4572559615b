import { createFakePurchases } from '../../../dev/fakes/createFakePurchases';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage';
import { createPurchaseController } from './createPurchaseController';

const OWNED = { status: 'owned', isSaved: true };

/** Simulates a launch. Reusing `account` alone is a reinstall, and reusing `keychain` too is a restart. */
function createLaunch({ account = createMemoryStorage(), keychain = new Map() } = {}) {
  const purchases = createFakePurchases(account);
  const secureStorage = {
    getItem: jest.fn(async (key) => keychain.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void keychain.set(key, value)),
  };
  let entitlement = { status: 'unknown' };
  const controller = createPurchaseController({ purchases, secureStorage }, (value) => (entitlement = value));
  return { ...controller, account, keychain, purchases, secureStorage, getEntitlement: () => entitlement };
}

afterEach(() => jest.useRealTimers());

test('a purchase is saved in the keychain and acknowledged', async () => {
  const launch = createLaunch();
  expect(await launch.buyAdRemoval()).toBe('purchased');
  expect(launch.getEntitlement()).toEqual(OWNED);
  expect(launch.keychain.get('adFree')).toBe('true');
  expect(launch.purchases.isAcknowledged()).toBe(true);
});

test.each([
  ['cancel', 'cancelled', 'notOwned'],
  ['defer', 'pending', 'pending'],
])(
  'store behavior %s gives outcome %s and no entitlement',
  async (behavior, expectedOutcome, expectedStatus) => {
    const launch = createLaunch();
    await launch.refreshEntitlement();
    launch.purchases.setBehavior(behavior);
    expect(await launch.buyAdRemoval()).toBe(expectedOutcome);
    expect(launch.getEntitlement()).toEqual({ status: expectedStatus });
    expect(launch.keychain.size).toBe(0);
  },
);

test('buying again during a pending payment does not remove ads', async () => {
  const launch = createLaunch();
  launch.purchases.setBehavior('defer');
  await launch.buyAdRemoval();
  expect(await launch.buyAdRemoval()).toBe('pending');
  expect(launch.getEntitlement()).toEqual({ status: 'pending' });
});

test('a store query that started before a payment does not clear its pending status', async () => {
  const launch = createLaunch();
  await launch.refreshEntitlement();
  launch.purchases.setBehavior('defer');
  jest.spyOn(launch.purchases, 'findTransaction').mockImplementationOnce(async () => {
    await launch.buyAdRemoval();
    return null;
  });
  await launch.refreshEntitlement();
  expect(launch.getEntitlement()).toEqual({ status: 'pending' });

  launch.purchases.findTransaction.mockResolvedValueOnce(null);
  await launch.refreshEntitlement();
  expect(launch.getEntitlement()).toEqual({ status: 'notOwned' });
});

test('a payment that completes while the app is closed is saved and acknowledged at launch', async () => {
  const firstLaunch = createLaunch();
  firstLaunch.purchases.setBehavior('defer');
  await firstLaunch.buyAdRemoval();
  firstLaunch.purchases.completePayment();

  const launch = createLaunch(firstLaunch);
  await launch.refreshEntitlement();
  expect(launch.getEntitlement()).toEqual(OWNED);
  expect(launch.keychain.get('adFree')).toBe('true');
  expect(launch.purchases.isAcknowledged()).toBe(true);
});

test.each(['buyAdRemoval', 'restorePurchases'])(
  '%s restores an owned purchase after a reinstall',
  async (method) => {
    const { account, buyAdRemoval } = createLaunch();
    await buyAdRemoval();

    const launch = createLaunch({ account });
    expect(await launch[method]()).toBe('restored');
    expect(launch.keychain.get('adFree')).toBe('true');
  },
);

test.each([
  [[], { status: 'notOwned' }],
  [[['adFree', 'true']], OWNED],
])('an unreachable store leaves keychain %j unchanged', async (keychainEntries, expectedEntitlement) => {
  const launch = createLaunch({ keychain: new Map(keychainEntries) });
  launch.purchases.setBehavior('unreachable');
  await launch.refreshEntitlement();
  await expect(launch.buyAdRemoval()).rejects.toThrow('unreachable');
  await expect(launch.restorePurchases()).rejects.toThrow('unreachable');
  expect(launch.getEntitlement()).toEqual(expectedEntitlement);
  expect([...launch.keychain]).toEqual(keychainEntries);
});

test('a store account without the purchase does not revoke the entitlement', async () => {
  const launch = createLaunch({ keychain: new Map([['adFree', 'true']]) });
  await launch.refreshEntitlement();
  expect(await launch.restorePurchases()).toBe('notFound');
  expect(launch.getEntitlement()).toEqual(OWNED);
});

test('a cancelled sign-in is not reported as a missing purchase', async () => {
  const launch = createLaunch();
  jest.spyOn(launch.purchases, 'syncTransactions').mockResolvedValue('cancelled');
  expect(await launch.restorePurchases()).toBe('cancelled');
});

test('a failed acknowledgement is retried at the next launch', async () => {
  const firstLaunch = createLaunch();
  const outcome = firstLaunch.buyAdRemoval();
  firstLaunch.purchases.setBehavior('unreachable');
  expect(await outcome).toBe('purchased');
  expect(firstLaunch.purchases.isAcknowledged()).toBe(false);

  const launch = createLaunch(firstLaunch);
  await launch.refreshEntitlement();
  expect(launch.purchases.isAcknowledged()).toBe(true);
});

test('a failed keychain write is reported, then retried by the next refresh', async () => {
  const launch = createLaunch();
  await launch.restorePurchases();
  launch.secureStorage.setItem.mockRejectedValueOnce(new Error('keychain write failed'));
  await launch.buyAdRemoval();
  expect(launch.getEntitlement()).toEqual({ status: 'owned', isSaved: false });

  await launch.refreshEntitlement();
  expect(launch.getEntitlement()).toEqual(OWNED);
  expect(launch.keychain.get('adFree')).toBe('true');
});

test('with an unreadable keychain the entitlement is unknown until the store answers', async () => {
  const launch = createLaunch();
  launch.secureStorage.getItem.mockRejectedValue(new Error('keychain read failed'));
  launch.purchases.setBehavior('unreachable');
  await launch.refreshEntitlement();
  expect(launch.getEntitlement()).toEqual({ status: 'unknown' });

  launch.purchases.setBehavior('approve');
  await launch.refreshEntitlement();
  expect(launch.getEntitlement()).toEqual({ status: 'notOwned' });
});

test('a store query that exceeds its timeout falls back to the keychain, and its late answer applies', async () => {
  jest.useFakeTimers();
  const launch = createLaunch();
  const transaction = { status: 'purchased', acknowledge: async () => undefined };
  jest
    .spyOn(launch.purchases, 'findTransaction')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000, transaction)));
  void launch.refreshEntitlement();

  await jest.advanceTimersByTimeAsync(4_999);
  expect(launch.getEntitlement()).toEqual({ status: 'unknown' });
  await jest.advanceTimersByTimeAsync(1);
  expect(launch.getEntitlement()).toEqual({ status: 'notOwned' });
  await jest.advanceTimersByTimeAsync(55_000);
  expect(launch.getEntitlement()).toEqual(OWNED);
});
