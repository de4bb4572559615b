import { addDays, toCalendarDate } from '@callsign-lookup/core';
import { Router } from 'express';
import { renderCountryFile } from '../../tools/countryTable/renderCountryFile';
import { buildArchive, formatApplicationMembers, formatLicenseMembers, type SampleData } from '../fccArchive';

const MAX_UPLOAD_AGE_DAYS = 3_000;

/** Serves `bodyByPath` as a static file server does, with `ETag`, `Last-Modified` and 304 responses. */
function createFileRouter(bodyByPath: Record<string, string | Buffer>, contentType: string): Router {
  const router = Router();
  const lastModified = new Date().toUTCString();
  for (const [path, body] of Object.entries(bodyByPath)) {
    router.get(path, (_request, response) => {
      response.set('Last-Modified', lastModified).type(contentType).send(body);
    });
  }
  return router;
}

/** Publishes the sample as weekly archives. As at the FCC, a missing file redirects to an HTML page. */
export async function createFccStandIn({ licenses, applications }: SampleData): Promise<Router> {
  const createdAt = new Date();
  const archives = {
    '/complete/l_amat.zip': await buildArchive({ createdAt, members: formatLicenseMembers(licenses) }),
    '/complete/a_amat.zip': await buildArchive({
      createdAt,
      members: formatApplicationMembers(applications),
    }),
  };
  return createFileRouter(archives, 'application/zip')
    .use(createFileRouter({ '/error.html': '<!doctype html><title>File not found</title>' }, 'text/html'))
    .use((request, response) => response.redirect(`${request.baseUrl}/error.html`));
}

/** Lists an invented upload date for each of `callsigns`. The first one uploaded three days ago. */
export function createLotwStandIn(callsigns: readonly string[]): Router {
  const today = toCalendarDate(Date.now());
  const rows = [...new Set(callsigns)].map(
    (callsign, index) => `${callsign},${addDays(today, -3 - (index ** 2 % MAX_UPLOAD_AGE_DAYS))},18:30:00\n`,
  );
  return createFileRouter({ '/lotw-user-activity.csv': rows.join('') }, 'text/csv');
}

export function createCountryFileStandIn(): Router {
  return createFileRouter({ '/bigcty/cty.csv': renderCountryFile() }, 'text/csv');
}
