import {
  listNearMissCandidates,
  MATCH_LIMIT,
  matchQuerySchema,
  NEAR_MISS_LIMIT,
  nearMissesParametersSchema,
  SEARCH_PAGE_SIZE,
  searchQuerySchema,
  SUGGESTION_LIMIT,
  suggestQuerySchema,
  type LicensesResponse,
  type LicenseSummary,
  type MatchResponse,
  type SearchResponse,
} from '@callsign-lookup/core';
import { Router } from 'express';
import { parseCallsignParameter } from '../http/parseCallsignParameter';
import { parseRequest } from '../http/parseRequest';
import { requireLoadedData } from '../http/requireLoadedData';
import type { LicenseRepository } from './LicenseRepository';
import { resolveCityAndState } from './resolveCityAndState';

/** `summaries` must have been read with a limit of `pageSize` + 1. */
function createPage(summaries: LicenseSummary[], pageSize: number) {
  return { results: summaries.slice(0, pageSize), hasMore: summaries.length > pageSize };
}

export function createLicenseRouter(repository: LicenseRepository): Router {
  // An ingest never empties the database, so the lists need to check only until the first one has completed.
  let hasData = false;

  async function requireUpdatedAt(): Promise<Date> {
    const updatedAt = await repository.findUpdatedAt();
    hasData = updatedAt !== null;
    return requireLoadedData(updatedAt, 'FCC data');
  }

  async function requireData(): Promise<void> {
    if (!hasData) await requireUpdatedAt();
  }

  return Router()
    .get('/suggest', async (request, response) => {
      const { prefix } = parseRequest(suggestQuerySchema, request.query);
      await requireData();
      response.json({ results: await repository.findByPrefix(prefix, SUGGESTION_LIMIT) });
    })
    .get('/search', async (request, response) => {
      const { page, ...criteria } = parseRequest(searchQuerySchema, request.query);
      await requireData();
      const summaries = await repository.findByCriteria(
        await resolveCityAndState(repository, criteria),
        SEARCH_PAGE_SIZE + 1,
        (page - 1) * SEARCH_PAGE_SIZE,
      );
      response.json({ ...createPage(summaries, SEARCH_PAGE_SIZE), page } satisfies SearchResponse);
    })
    .get('/match', async (request, response) => {
      const { pattern } = parseRequest(matchQuerySchema, request.query);
      await requireData();
      const summaries = await repository.findByPattern(pattern, MATCH_LIMIT + 1);
      response.json(createPage(summaries, MATCH_LIMIT) satisfies MatchResponse);
    })
    .get('/near-misses/:call', async (request, response) => {
      const { call } = parseRequest(nearMissesParametersSchema, request.params);
      await requireData();
      response.json({
        results: await repository.findByCallsigns(listNearMissCandidates(call), NEAR_MISS_LIMIT),
      });
    })
    .get('/licenses/:call', async (request, response) => {
      const { baseCallsign } = parseCallsignParameter(request.params.call);
      const updatedAt = (await requireUpdatedAt()).toISOString();
      response.json({
        licenses: await repository.findHistory(baseCallsign),
        updatedAt,
      } satisfies LicensesResponse);
    });
}
