import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createFakeAdProvider } from '../../../dev/fakes/createFakeAdProvider';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { renderScreen } from '../../../test/support/renderScreen';
import { AdSlot } from '../ads/AdSlot';
import { AdsProvider } from '../ads/AdsProvider';
import { SettingsScreen } from './SettingsScreen';

const NON_PERSONALIZED_AD = 'Sample ad (non-personalized)';
const PERSONALIZED_AD = 'Sample ad (personalized)';

function SettingsWithAdSlot() {
  return (
    <AdsProvider>
      <SettingsScreen />
      <AdSlot />
    </AdsProvider>
  );
}

/** `adRequests` records the consent state of each banner request. */
function createPlatform(adNetworkStatus = {}, overrides = {}) {
  const { initialize, requestConsentChange, Banner } = createFakeAdProvider(adNetworkStatus);
  const adRequests = [];
  function RecordingBanner({ consent }) {
    useEffect(() => void adRequests.push(consent), [consent]);
    return <Banner consent={consent} />;
  }
  const adProvider = {
    initialize: jest.fn(initialize),
    requestConsentChange: jest.fn(requestConsentChange),
    Banner: RecordingBanner,
  };
  return { ...createTestPlatform({ adProvider, ...overrides }), adRequests };
}

async function renderSettings(platform = createPlatform()) {
  await renderScreen(SettingsWithAdSlot, { platform });
  return platform;
}

async function restartApp(platform) {
  await screen.unmountAsync();
  await renderSettings(platform);
}

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

describe('units', () => {
  test.each([
    ['US', 'Miles'],
    ['DE', 'Kilometers'],
  ])('default in region %s to %s', async (countryCode, expectedName) => {
    await renderSettings(createPlatform({}, { region: { getCountryCode: () => countryCode } }));
    await screen.findByText(NON_PERSONALIZED_AD);
    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });

  test('persist across a restart', async () => {
    const platform = await renderSettings();
    await pressControl('radio', 'Kilometers');
    await restartApp(platform);
    await screen.findByText(NON_PERSONALIZED_AD);
    expect(screen.getByRole('radio', { name: 'Kilometers' })).toBeChecked();
  });
});

describe('the ad network', () => {
  test('is not initialized while adFree is being read, nor afterwards for an ad-free user', async () => {
    const platform = createPlatform();
    let resolveRead;
    platform.secureStorage.getItem = () => new Promise((resolve) => (resolveRead = resolve));
    await renderSettings(platform);
    await screen.findByText(/\$2\.99/);
    expect(screen.queryByTestId('ad-slot')).toBeNull();

    await act(async () => resolveRead('true'));
    expect(screen.getByText('The app no longer contacts the ad network.')).toBeOnTheScreen();
    expect(platform.adProvider.initialize).not.toHaveBeenCalled();
    expect(platform.adRequests).toEqual([]);
  });

  test('is not initialized when a purchase completed while the app was closed', async () => {
    const platform = createPlatform();
    platform.purchases.completePayment();
    await renderSettings(platform);
    await screen.findByText(/This app is ad-free/);
    expect(platform.adProvider.initialize).not.toHaveBeenCalled();
  });

  test('has its initialization aborted when a purchase arrives first', async () => {
    const platform = createPlatform();
    platform.adProvider.initialize.mockReturnValue(new Promise(() => undefined));
    await renderSettings(platform);
    await screen.findByText(/\$2\.99/);
    const [signal] = platform.adProvider.initialize.mock.lastCall;
    await act(async () => platform.network.setIsOnline(false));
    expect(signal.aborted).toBe(false);

    await act(async () => platform.purchases.completePayment());
    expect(signal.aborted).toBe(true);
  });

  test('is initialized again on reconnection only after a failure', async () => {
    const platform = createPlatform();
    platform.adProvider.initialize.mockRejectedValueOnce(new Error('network error'));
    await renderSettings(platform);
    await screen.findByText(/\$2\.99/);
    expect(screen.queryByTestId('ad-slot')).toBeNull();

    for (const isOnline of [false, true, false, true])
      await act(async () => platform.network.setIsOnline(isOnline));
    await screen.findByText(NON_PERSONALIZED_AD);
    expect(platform.adProvider.initialize).toHaveBeenCalledTimes(2);
  });
});

describe('ad privacy', () => {
  test('ads are personalized only between consent and its withdrawal, across restarts', async () => {
    const platform = await renderSettings();
    await screen.findByText(NON_PERSONALIZED_AD);
    expect(screen.queryByText('Ad partner choices')).toBeNull();

    await pressControl('radio', 'Allow');
    await restartApp(platform);
    await screen.findByText(PERSONALIZED_AD);

    await pressControl('radio', 'Decline');
    expect(screen.getByText(NON_PERSONALIZED_AD)).toBeOnTheScreen();
    expect(platform.adRequests).toEqual(['unknown', 'granted', 'granted', 'denied']);
  });

  test('no ad is requested while a required consent form has no answer', async () => {
    const platform = await renderSettings(createPlatform({ canRequestAds: false, hasConsentForm: true }));
    await screen.findByText('Ad partner choices');
    expect(platform.adRequests).toEqual([]);
  });

  test('a refusal in the form at launch overrides earlier consent before the first request', async () => {
    const { storage } = await renderSettings();
    await pressControl('radio', 'Allow');

    const platform = createPlatform({ hasConsentForm: true, formConsent: 'denied' }, { storage });
    await restartApp(platform);
    await screen.findByText(NON_PERSONALIZED_AD);
    expect(platform.adRequests).toEqual(['denied']);
  });

  test('the consent form can be reopened, and its failure is shown', async () => {
    const platform = await renderSettings(createPlatform({ hasConsentForm: true, formConsent: 'granted' }));
    await screen.findByText(PERSONALIZED_AD);
    platform.adProvider.requestConsentChange
      .mockRejectedValueOnce(new Error('network error'))
      .mockResolvedValueOnce({ canRequestAds: true, hasConsentForm: true, formConsent: 'denied' });

    await pressControl('button', /Ad partner choices/);
    await screen.findByText('Consent form unavailable');
    expect(screen.getByRole('radio', { name: 'Allow' })).toBeChecked();

    await pressControl('button', /Ad partner choices/);
    await waitFor(() => expect(screen.queryByText('Consent form unavailable')).not.toBeOnTheScreen());
    await screen.findByText(NON_PERSONALIZED_AD);
    expect(screen.getByRole('radio', { name: 'Decline' })).toBeChecked();
  });
});

describe('Remove Ads', () => {
  test("shows the store's price, and a purchase removes the banner", async () => {
    const platform = createPlatform();
    jest.spyOn(platform.purchases, 'fetchPrice').mockResolvedValue('3,49 €');
    await renderSettings(platform);
    await screen.findByText(NON_PERSONALIZED_AD);

    await pressControl('button', 'Remove Ads for 3,49 €');
    await screen.findByText('Ads removed');
    expect(screen.queryByTestId('ad-slot')).toBeNull();
    expect(screen.queryByText(/Remove Ads/)).toBeNull();
  });

  test('blocks other store requests during a purchase, and a cancellation shows no error', async () => {
    const platform = await renderSettings();
    let resolveRequest;
    jest
      .spyOn(platform.purchases, 'requestPurchase')
      .mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
    await pressControl('button', /Remove Ads/);
    await screen.findByRole('button', { name: 'Restore Purchases', disabled: true });
    expect(screen.getByRole('button', { name: /Remove Ads/ })).toBeBusy();

    resolveRequest({ status: 'cancelled' });
    await screen.findByRole('button', { name: /Remove Ads/, disabled: false });
    expect(screen.queryByText(/unavailable/)).toBeNull();
    expect(screen.getByText(NON_PERSONALIZED_AD)).toBeOnTheScreen();
  });

  test('keeps the banner until a pending payment completes', async () => {
    const platform = await renderSettings();
    platform.purchases.setBehavior('defer');
    await pressControl('button', /Remove Ads/);
    await screen.findByText('Purchase pending');
    await screen.findByText(NON_PERSONALIZED_AD);

    await act(async () => platform.purchases.completePayment());
    expect(screen.queryByTestId('ad-slot')).toBeNull();
    expect(screen.queryByText('Purchase pending')).toBeNull();
    expect(platform.purchases.isAcknowledged()).toBe(true);
  });

  test.each([
    [/Remove Ads/, 'unreachable', 'Store unavailable, try later'],
    [/Remove Ads/, 'defer', 'Purchase pending'],
    ['Restore Purchases', 'approve', 'No purchase to restore'],
  ])(
    'after %s with store behavior %s, a late purchase replaces "%s"',
    async (buttonName, behavior, title) => {
      const platform = await renderSettings();
      platform.purchases.setBehavior(behavior);
      await pressControl('button', buttonName);
      await screen.findByText(title);

      await act(async () => platform.purchases.completePayment());
      await screen.findByText('Ads removed');
      expect(screen.queryByText(title)).toBeNull();
    },
  );

  test.each(['Remove Ads', 'Restore Purchases'])('%s reports an unreachable store', async (buttonName) => {
    const platform = createPlatform();
    platform.purchases.setBehavior('unreachable');
    await renderSettings(platform);
    await pressControl('button', buttonName);
    await screen.findByText('Store unavailable, try later');
    expect(screen.getByText(NON_PERSONALIZED_AD)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderSettings();
    await pressControl('button', 'Restore Purchases');
    expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
  });

  test('removes the banner and warns when the keychain write fails', async () => {
    const platform = await renderSettings();
    jest.spyOn(platform.secureStorage, 'setItem').mockRejectedValue(new Error('keychain write failed'));
    await pressControl('button', /Remove Ads/);
    await screen.findByText('Ads removed, but not saved on this phone');
    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });
});

test('credits name the sources without links, and open the copyright notices', async () => {
  await renderSettings();
  await screen.findByText(NON_PERSONALIZED_AD);
  for (const source of [/FCC/, 'Data provided by HamQTH.com', /HamQSL/, /AD1C/, /Natural Earth/])
    expect(screen.getByText(source)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();

  await pressControl('button', 'Copyright notices');
  expect(screen.getByText(/Jim Reisert, AD1C.*Permission is hereby granted/)).toBeOnTheScreen();
  await pressControl('button', 'Close');
  expect(screen.queryByText(/SIL Open Font License/)).toBeNull();
});

test('the privacy policy opens inside the app', async () => {
  await renderSettings();
  await pressControl('button', 'Privacy policy');
  expect(screen.getByText(/never stored, sent or shared/)).toBeOnTheScreen();
});
