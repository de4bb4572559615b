import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  AdsConsentStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import type { AdNetworkStatus, AdProvider } from '../AdProvider';

/** Only the GDPR form asks for consent. The US states' form is an opt-out, which the SDK applies by itself. */
async function readFormConsent(): Promise<AdNetworkStatus['formConsent']> {
  if (!(await AdsConsent.getGdprApplies())) return null;
  const choices = await AdsConsent.getUserChoices();
  return choices.storeAndAccessInformationOnDevice &&
    choices.createAPersonalisedAdsProfile &&
    choices.selectPersonalisedAds
    ? 'granted'
    : 'denied';
}

async function applyConsentInfo(info: AdsConsentInfo, wasFormShown: boolean): Promise<AdNetworkStatus> {
  if (info.canRequestAds) await MobileAds().initialize();
  return {
    canRequestAds: info.canRequestAds,
    hasConsentForm:
      info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
    formConsent: wasFormShown ? await readFormConsent() : null,
  };
}

/** Google Mobile Ads, with the consent forms of its User Messaging Platform. */
export function createNativeAdProvider(bannerAdUnitId: string): AdProvider {
  return {
    async initialize(signal) {
      const { status } = await AdsConsent.requestInfoUpdate();
      signal.throwIfAborted();
      const info = await AdsConsent.loadAndShowConsentFormIfRequired();
      signal.throwIfAborted();
      return applyConsentInfo(info, status === AdsConsentStatus.REQUIRED);
    },
    async requestConsentChange() {
      const previousTcString = await AdsConsent.getTCString();
      const status = await applyConsentInfo(await AdsConsent.showPrivacyOptionsForm(), true);
      // A dismissed form keeps its earlier consent, which must not undo a later withdrawal in Settings.
      const isEarlierConsent =
        status.formConsent === 'granted' && (await AdsConsent.getTCString()) === previousTcString;
      return isEarlierConsent ? { ...status, formConsent: null } : status;
    },
    // Consent is set per request: the library declares `publisherPrivacyPersonalizationState` but ignores it.
    Banner: ({ consent }) => (
      <BannerAd
        unitId={bannerAdUnitId}
        size={BannerAdSize.BANNER}
        requestOptions={{ requestNonPersonalizedAdsOnly: consent !== 'granted' }}
      />
    ),
  };
}
