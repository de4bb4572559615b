import { formatCalendarDate, formatQuantity, type VanityApplicationsResponse } from '@callsign-lookup/core';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatDataDate } from './vanityMessages';

export function ApplicationsCard({ receipts, updatedAt }: VanityApplicationsResponse) {
  const totalCount = receipts.reduce((sum, { applicationCount }) => sum + applicationCount, 0);
  const summary =
    totalCount > 0 ? `${formatQuantity(totalCount, 'pending application')} for this call` : null;
  useAnnouncement(summary);
  return (
    <Card title="Pending applications">
      {summary === null ? (
        <AppText tone="secondary">None on record. The newest filings take a few days to appear.</AppText>
      ) : (
        <AppText variant="heading" tone="warning">
          {summary}
        </AppText>
      )}
      {receipts.map(({ receiptDate, applicationCount }) => (
        <DetailRow
          key={receiptDate}
          label={`Received ${formatCalendarDate(receiptDate)}`}
          value={formatQuantity(applicationCount, 'application')}
        />
      ))}
      <AppText variant="monoSmall" tone="muted">
        {formatDataDate(updatedAt)}
      </AppText>
    </Card>
  );
}
