import {
  listPatternCallsigns,
  toFccDate,
  validateVanityPattern,
  vanitySearchQuerySchema,
  type VanityApplicationsResponse,
  type VanitySearchResponse,
} from '@callsign-lookup/core';
import { Router } from 'express';
import { ApiError } from '../http/ApiError';
import { getClientKey } from '../http/getClientKey';
import { parseCallsignParameter } from '../http/parseCallsignParameter';
import { parseRequest } from '../http/parseRequest';
import { requireLoadedData } from '../http/requireLoadedData';
import { createSearchLimiter } from './createSearchLimiter';
import { searchCallsigns } from './searchCallsigns';
import type { VanityRepository } from './VanityRepository';

export function createVanityRouter(
  repository: VanityRepository,
  searchesPerSecond: number,
  getTime: () => number = Date.now,
): Router {
  const admitSearch = createSearchLimiter(searchesPerSecond, getTime);
  return Router()
    .get('/vanity/search', async (request, response) => {
      const chargeCallsigns = admitSearch(getClientKey(request));
      const query = parseRequest(vanitySearchQuerySchema, request.query);
      const validation = validateVanityPattern(query.pattern);
      if (!validation.isValid) throw new ApiError('invalid_request', `pattern: ${validation.message}`);
      const callsigns = listPatternCallsigns(validation.pattern, query.operClass);
      chargeCallsigns(callsigns.length);
      const [licensesTime, applicationsTime] = await Promise.all([
        repository.findArchiveTime('licenses'),
        repository.findArchiveTime('applications'),
      ]);
      const updatedAt = requireLoadedData(licensesTime, 'FCC data').toISOString();
      response.json({
        ...(await searchCallsigns(repository, callsigns, query, toFccDate(getTime()))),
        updatedAt,
        applicationsUpdatedAt: applicationsTime?.toISOString() ?? null,
      } satisfies VanitySearchResponse);
    })
    .get('/vanity/applications/:call', async (request, response) => {
      const { baseCallsign } = parseCallsignParameter(request.params.call);
      const applicationsTime = await repository.findArchiveTime('applications');
      const updatedAt = requireLoadedData(applicationsTime, 'FCC application data').toISOString();
      const requestCounts = await repository.countPendingRequests([baseCallsign]);
      response.json({
        receipts: requestCounts.map(({ receiptDate, applicationCount }) => ({
          receiptDate,
          applicationCount,
        })),
        updatedAt,
      } satisfies VanityApplicationsResponse);
    });
}
