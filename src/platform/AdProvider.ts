import type { ComponentType } from 'react';

type AdConsent = 'unknown' | 'granted' | 'denied';

export interface AdNetworkStatus {
  /** `false` while a legally required consent form has no answer. */
  canRequestAds: boolean;
  /** Whether the network has a consent form for the user's region. */
  hasConsentForm: boolean;
  /** The answer that the user gave during this call, or `null` if there was none. */
  formConsent: 'granted' | 'denied' | null;
}

export interface AdBannerProps {
  /** Sets the consent state of the banner's requests. They are personalized only when it is `'granted'`. */
  consent: AdConsent;
}

/** An ad network. It makes no request before `initialize` is called. */
export interface AdProvider {
  /**
   * Shows the consent form where one is required, then starts the network. Rejects when the network is
   * unreachable, and before its next step when `signal` is aborted.
   */
  initialize: (signal: AbortSignal) => Promise<AdNetworkStatus>;
  /** Shows the consent form again. Requires `hasConsentForm`. */
  requestConsentChange: () => Promise<AdNetworkStatus>;
  Banner: ComponentType<AdBannerProps>;
}
