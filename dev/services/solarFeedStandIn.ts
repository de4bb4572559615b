import { Router } from 'express';
import { formatSolarReport } from './solarReportXml';

/** Answers as HamQSL.com does, with sample values and the current time. */
export function createSolarFeedStandIn(): Router {
  return Router().get('/solarxml.php', (_request, response) => {
    response.type('xml').send(formatSolarReport());
  });
}
