import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AdNetworkStatus } from '../../platform/AdProvider';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground } from '../../platform/useIsForeground';
import { useIsOnline } from '../../platform/useIsOnline';
import { useDeviceStore } from '../../store/hooks';

const AD_NETWORK_QUERY_KEY = ['adNetwork'];

/** Initializes the ad network once `isEnabled` is true. A failure is retried in the foreground and on reconnection. */
export function useAdNetwork(isEnabled: boolean) {
  const { adProvider } = usePlatform();
  const { settings } = useDeviceStore();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  function saveFormConsent(status: AdNetworkStatus): AdNetworkStatus {
    if (status.formConsent) settings.update({ adConsent: status.formConsent });
    return status;
  }

  const { data: status } = useQuery({
    queryKey: AD_NETWORK_QUERY_KEY,
    queryFn: ({ signal }) => adProvider.initialize(signal).then(saveFormConsent),
    enabled: isEnabled && isForeground && isOnline,
    staleTime: 'static',
  });
  // A slow store can report the purchase while the initialization is in progress.
  useEffect(() => {
    if (!isEnabled) void queryClient.cancelQueries({ queryKey: AD_NETWORK_QUERY_KEY });
  }, [isEnabled, queryClient]);

  const consentForm = useMutation({
    mutationFn: () => adProvider.requestConsentChange().then(saveFormConsent),
    onSuccess: (nextStatus) => queryClient.setQueryData(AD_NETWORK_QUERY_KEY, nextStatus),
  });

  // The banner is unmounted while the form is open, so that the next request carries the new choices.
  const canShowBanner = isEnabled && status?.canRequestAds === true && !consentForm.isPending;
  return {
    Banner: canShowBanner ? adProvider.Banner : null,
    consentForm: isEnabled && status?.hasConsentForm ? consentForm : null,
  };
}
