import { Router } from 'express';
import type { Pool } from 'pg';
import { ApiError } from '../http/ApiError';
import { parseCallsignParameter } from '../http/parseCallsignParameter';
import { requireLoadedData } from '../http/requireLoadedData';
import { findCountryFile } from './countryFile';
import { findLotwActivity } from './lotwActivity';

/** Unanchored, because a compressing proxy turns the ETag into `W/"…"` or `"…-gzip"`. */
const RELEASE_DATE_PATTERN = /\d{4}-\d\d-\d\d/;

export function createReferenceDataRouter(pool: Pool): Router {
  return Router()
    .get('/lotw/:call', async (request, response) => {
      const activity = await findLotwActivity(pool, parseCallsignParameter(request.params.call));
      response.json(requireLoadedData(activity, 'LoTW activity file'));
    })
    .get('/country-file', async (request, response) => {
      const knownReleaseDate = RELEASE_DATE_PATTERN.exec(request.get('If-None-Match') ?? '')?.[0];
      const file = await findCountryFile(pool, knownReleaseDate ?? '');
      if (file === null) throw new ApiError('not_found');
      response.set({ ETag: `"${file.releaseDate}"`, 'Cache-Control': 'no-cache' });
      if (file.body === null) response.status(304).end();
      else response.type('text/csv').send(file.body);
    });
}
