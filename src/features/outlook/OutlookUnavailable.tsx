import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { FORECAST_DOCUMENT, SNAPSHOT_DOCUMENT } from '../propagation/solarDocuments';
import { usePropagationRefresh } from '../propagation/usePropagationRefresh';
import { useSolarDocument } from '../propagation/useSolarDocument';
import type { OutlookUnavailableReason } from './useBandOutlook';

const EXPLANATIONS: Record<OutlookUnavailableReason, { title: string; message: string }> = {
  noOrigin: {
    title: 'Needs your position',
    message: 'Allow location or type your grid square to see which band reaches this station, and when.',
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

const DOWNLOAD_FAILURE_MESSAGE = 'Could not get solar data. Check your connection and try again.';

function SolarDataRequest() {
  const { refreshSolarData, hasFinished } = usePropagationRefresh();
  const downloads = [useSolarDocument(FORECAST_DOCUMENT), useSolarDocument(SNAPSHOT_DOCUMENT)];
  // A successful download unmounts this component, so a finished one has failed.
  useAnnouncement(hasFinished ? DOWNLOAD_FAILURE_MESSAGE : null);
  return (
    <>
      {hasFinished && (
        <AppText variant="small" tone="error">
          {DOWNLOAD_FAILURE_MESSAGE}
        </AppText>
      )}
      <Button
        label="Get solar data"
        isBusy={downloads.some((download) => download.isDownloading)}
        onPress={refreshSolarData}
      />
    </>
  );
}

export function OutlookUnavailable({ reason }: { reason: OutlookUnavailableReason }) {
  return (
    <>
      <AppText variant="heading">{EXPLANATIONS[reason].title}</AppText>
      <AppText variant="small" tone="secondary">
        {EXPLANATIONS[reason].message}
      </AppText>
      {reason === 'noSolarData' && <SolarDataRequest />}
    </>
  );
}
