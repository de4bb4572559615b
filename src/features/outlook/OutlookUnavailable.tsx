import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { FORECAST_DOCUMENT, SNAPSHOT_DOCUMENT } from '../propagation/solarDocuments';
import { usePropagationRefresh } from '../propagation/usePropagationRefresh';
import { useSolarDocument } from '../propagation/useSolarDocument';
import type { OutlookUnavailableReason } from './useBandOutlook';

const EXPLANATIONS: Record<OutlookUnavailableReason, { title: string; message: string }> = {
  noOrigin: {
    title: 'Needs your position',
    message: 'Allow location or enter your grid square to see which band reaches this station, and when.',
  },
  insideRegion: {
    title: 'Position too rough for an estimate',
    message: "Only this station's country or call area is known, and you are in or near it.",
  },
  tooClose: {
    title: 'Too close for a sky-wave estimate',
    message: 'At this distance, try ground wave, VHF or a repeater.',
  },
  noSolarData: {
    title: 'No solar data for an estimate',
    message: "Go online once to get this month's sunspot number. After that, the outlook works offline.",
  },
};

export function OutlookUnavailable({ reason }: { reason: OutlookUnavailableReason }) {
  const { refresh } = usePropagationRefresh();
  const downloads = [useSolarDocument(FORECAST_DOCUMENT), useSolarDocument(SNAPSHOT_DOCUMENT)];
  if (reason === 'noSolarData' && downloads.some((download) => download.isDownloading))
    return <LoadingIndicator label="Loading solar data…" />;
  return (
    <>
      <AppText variant="heading">{EXPLANATIONS[reason].title}</AppText>
      <AppText variant="small" tone="secondary">
        {EXPLANATIONS[reason].message}
      </AppText>
      {reason === 'noSolarData' && <Button label="Get solar data" onPress={refresh} />}
    </>
  );
}
