import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';
import { useAds } from '../ads/AdsProvider';
import { PurchaseNotice } from './PurchaseNotice';

export function RemoveAdsCard() {
  const { purchases } = usePlatform();
  const { entitlement, buyAdRemoval, restorePurchases } = useAds();
  const isAdFree = entitlement.status === 'owned';
  const { data: price, refetch: fetchPrice } = useQuery({
    queryKey: ['adRemovalPrice'],
    queryFn: () => purchases.fetchPrice(),
    enabled: false,
  });
  useFocusEffect(
    useCallback(
      () => (isAdFree ? undefined : scheduleAfterPaint(() => void fetchPrice())),
      [isAdFree, fetchPrice],
    ),
  );
  const storeRequest = useMutation({
    mutationFn: (action: 'buy' | 'restore') => (action === 'buy' ? buyAdRemoval() : restorePurchases()),
    onMutate: () => ({ wasAdFree: isAdFree }),
  });
  const requestOutcome = storeRequest.isError ? 'unavailable' : storeRequest.data;
  // The store can deliver a purchase after the request has ended with another outcome.
  const hasNewPurchase = isAdFree && storeRequest.context?.wasAdFree === false;
  const outcome =
    requestOutcome && requestOutcome !== 'restored' && hasNewPurchase ? 'purchased' : requestOutcome;

  const getActionProps = (action: 'buy' | 'restore') => ({
    disabled: storeRequest.isPending,
    isBusy: storeRequest.isPending && storeRequest.variables === action,
    onPress: () => storeRequest.mutate(action),
  });

  return (
    <Card title="Ads">
      <AppText variant="small" tone="secondary">
        {isAdFree
          ? 'This app is ad-free. Thank you for your support, and 73.'
          : 'One purchase removes ads for good. There is no subscription, and every feature stays free.'}
      </AppText>
      {!isAdFree && (
        <Button
          variant="primary"
          label={price === undefined ? 'Remove Ads' : `Remove Ads for ${price}`}
          {...getActionProps('buy')}
        />
      )}
      <Button label="Restore Purchases" {...getActionProps('restore')} />
      <PurchaseNotice entitlement={entitlement} outcome={outcome} />
    </Card>
  );
}
