// Each mock follows its library's source. These tests cover the adapters' own logic, not the native code.
import Geolocation from '@react-native-community/geolocation';
import * as netInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { AdsConsent, MobileAds } from 'react-native-google-mobile-ads';
import * as iap from 'react-native-iap';
import { createMMKV } from 'react-native-mmkv';
import { checkMultiple } from 'react-native-permissions';
import { createNativeAdProvider } from './createNativeAdProvider';
import { createNativeLocationProvider } from './createNativeLocationProvider';
import { createNativeNetworkStatus } from './createNativeNetworkStatus';
import { createNativePurchases } from './createNativePurchases';
import { createNativeStorage } from './createNativeStorage';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap', () => ({
  ...jest.createMockFromModule('react-native-iap'),
  isUserCancelledError: jest.requireActual('react-native-iap').isUserCancelledError,
}));
jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: {},
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  AdsConsentStatus: { REQUIRED: 'REQUIRED' },
  BannerAd: () => null,
  BannerAdSize: {},
  MobileAds: jest.fn(() => ({ initialize: async () => [] })),
}));

beforeEach(() => jest.clearAllMocks());

describe('createNativePurchases', () => {
  const PURCHASE = { productId: 'remove_ads', purchaseState: 'purchased' };
  const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
  const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code, message: code });

  function requestPurchase(emitOutcome) {
    iap.requestPurchase.mockImplementation(async () => void setTimeout(emitOutcome));
    return createNativePurchases('remove_ads').requestPurchase();
  }

  beforeEach(() => iap.initConnection.mockResolvedValue(true));

  test('finishes a purchase without consuming it', async () => {
    const transaction = await requestPurchase(() => emitPurchase(PURCHASE));
    await transaction.acknowledge();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'alreadyOwned'],
    ['deferred-payment', 'pending'],
  ])('converts error code %s to status %s', async (code, status) => {
    expect(await requestPurchase(() => emitError(code))).toEqual({ status });
  });

  test('rejects for any other error code and for a failed connection', async () => {
    await expect(requestPurchase(() => emitError('network-error'))).rejects.toThrow('network-error');
    iap.initConnection.mockResolvedValue(false);
    await expect(createNativePurchases('remove_ads').findTransaction()).rejects.toThrow('initConnection');
  });

  test("reports only the product's updates to subscribers", () => {
    const listener = jest.fn();
    createNativePurchases('remove_ads').subscribe(listener);
    emitPurchase({ ...PURCHASE, productId: 'other_product' });
    emitPurchase({ ...PURCHASE, purchaseState: 'pending' });
    emitPurchase(PURCHASE);
    expect(listener.mock.calls.map(([{ status }]) => status)).toEqual(['pending', 'purchased']);
  });

  test('does not acknowledge a purchase twice on Android', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);
    await (await createNativePurchases('remove_ads').findTransaction()).acknowledge();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('distinguishes a cancelled sign-in from a failed sync', async () => {
    const { syncTransactions } = createNativePurchases('remove_ads');
    iap.restorePurchases
      .mockRejectedValueOnce({ code: 'user-cancelled' })
      .mockRejectedValueOnce({ code: 'sync-error' });
    expect(await syncTransactions()).toBe('cancelled');
    await expect(syncTransactions()).rejects.toEqual({ code: 'sync-error' });
  });
});

describe('createNativeAdProvider', () => {
  const adProvider = createNativeAdProvider('ca-app-pub-1/2');
  const { signal } = new AbortController();

  function mockConsent({ status = 'REQUIRED', gdprApplies = true, isAccepted = true, canRequestAds = true }) {
    Object.assign(AdsConsent, {
      requestInfoUpdate: async () => ({ status }),
      loadAndShowConsentFormIfRequired: jest.fn(async () => ({ canRequestAds })),
      showPrivacyOptionsForm: async () => ({ canRequestAds }),
      getGdprApplies: async () => gdprApplies,
      getUserChoices: async () => ({
        storeAndAccessInformationOnDevice: true,
        createAPersonalisedAdsProfile: true,
        selectPersonalisedAds: isAccepted,
      }),
    });
  }

  test.each([
    [{ isAccepted: true }, 'granted'],
    [{ isAccepted: false }, 'denied'],
    // An answer from an earlier launch must not undo a withdrawal in Settings.
    [{ status: 'OBTAINED' }, null],
    [{ gdprApplies: false }, null],
  ])('converts consent state %j to formConsent %s', async (consentState, expectedConsent) => {
    mockConsent(consentState);
    expect((await adProvider.initialize(signal)).formConsent).toBe(expectedConsent);
    expect(MobileAds).toHaveBeenCalled();
  });

  test.each([
    [{ isAccepted: true }, 'changed', 'granted'],
    // Dismissing the form must not undo a withdrawal in Settings.
    [{ isAccepted: true }, 'unchanged', null],
    [{ isAccepted: false }, 'unchanged', 'denied'],
  ])(
    'converts a reopened form with %j and TC string %j to %s',
    async (consentState, tcString, expectedConsent) => {
      mockConsent(consentState);
      AdsConsent.getTCString = jest.fn().mockResolvedValueOnce('unchanged').mockResolvedValue(tcString);
      expect((await adProvider.requestConsentChange()).formConsent).toBe(expectedConsent);
    },
  );

  test.each([
    ['requestInfoUpdate', 0],
    ['loadAndShowConsentFormIfRequired', 1],
  ])('does not start the SDK after an abort during %s', async (methodName, expectedFormCount) => {
    mockConsent({});
    const controller = new AbortController();
    AdsConsent[methodName] = jest.fn(async () => {
      controller.abort();
      return { canRequestAds: true };
    });
    await expect(adProvider.initialize(controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
    expect(AdsConsent.loadAndShowConsentFormIfRequired).toHaveBeenCalledTimes(expectedFormCount);
    expect(MobileAds).not.toHaveBeenCalled();
  });

  test('does not start the SDK while ads cannot be requested', async () => {
    mockConsent({ canRequestAds: false });
    expect((await adProvider.initialize(signal)).canRequestAds).toBe(false);
    expect(MobileAds).not.toHaveBeenCalled();
  });

  test.each([
    ['unknown', true],
    ['denied', true],
    ['granted', false],
  ])('consent %s sets requestNonPersonalizedAdsOnly to %s', (consent, requestNonPersonalizedAdsOnly) => {
    expect(adProvider.Banner({ consent }).props.requestOptions).toEqual({ requestNonPersonalizedAdsOnly });
  });
});

describe('createNativeLocationProvider', () => {
  test.each([
    ['ios', ['denied'], 'undetermined'],
    ['ios', ['blocked'], 'denied'],
    ['android', ['granted', 'denied'], 'granted'],
  ])('converts the %s statuses %j to %s', async (platformName, statuses, expectedPermission) => {
    const platformMock = jest.replaceProperty(Platform, 'OS', platformName);
    const provider = createNativeLocationProvider();
    platformMock.restore();
    checkMultiple.mockImplementation(async (permissions) =>
      Object.fromEntries(permissions.map((permission, index) => [permission, statuses[index]])),
    );
    expect(await provider.getPermission()).toBe(expectedPermission);
  });

  test('falls back to a satellite fix, and rejects when that fails too', async () => {
    const { getCurrentPosition } = createNativeLocationProvider();
    Geolocation.getCurrentPosition.mockImplementation((onFix, onError, { enableHighAccuracy }) =>
      enableHighAccuracy
        ? onFix({ coords: { latitude: 41.7, longitude: -72.7, accuracy: 8 } })
        : onError({ code: 3 }),
    );
    expect(await getCurrentPosition()).toEqual({ lat: 41.7, lon: -72.7, accuracyMeters: 8 });

    Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code: 2 }));
    await expect(getCurrentPosition()).rejects.toThrow('code 2');
  });
});

describe('createNativeStorage', () => {
  test('remove throws for a failed write, but not for a missing key', () => {
    createMMKV.mockReturnValue({ remove: () => false, contains: (key) => key === 'storedKey' });
    const storage = createNativeStorage();
    expect(() => storage.remove('storedKey')).toThrow("key 'storedKey'");
    expect(() => storage.remove('missingKey')).not.toThrow();
  });
});

describe('createNativeNetworkStatus', () => {
  test('disables the reachability polling', () => {
    createNativeNetworkStatus();
    expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [{ type: 'none', isConnected: false }, false],
    [{ type: 'unknown', isConnected: false }, true],
    [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  ])('converts state %j to isOnline %s', (state, expectedIsOnline) => {
    const { isOnline } = createNativeNetworkStatus();
    netInfo.addEventListener.mock.lastCall[0](state);
    expect(isOnline()).toBe(expectedIsOnline);
  });
});
