import { formatCalendarDate, type CalendarDate, type LicenseDetail } from '@callsign-lookup/core';

function appendDate(text: string, date: CalendarDate | null): string {
  return date === null ? text : `${text} ${formatCalendarDate(date)}`;
}

/** Describes how a license ended, or its status if it has not. */
export function describeLicenseStatus(license: LicenseDetail): string {
  switch (license.status) {
    case 'A':
      return 'Current holder';
    case 'L':
      return 'Legal status pending';
    case 'X':
      return 'Termination pending';
    case 'E':
      return `${appendDate('Expired', license.expiryDate)}, not renewed`;
    case 'T':
      return appendDate('Terminated', license.cancellationDate);
    case 'P':
      return appendDate('Parent station canceled', license.cancellationDate);
    case 'C':
      return `${appendDate('Canceled', license.cancellationDate)}${license.successorCallsign ? ' for a new call' : ''}`;
  }
}
