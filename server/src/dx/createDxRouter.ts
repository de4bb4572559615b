import type { DxRecord } from '@callsign-lookup/core';
import { Router } from 'express';
import type { Pool } from 'pg';
import { ApiError } from '../http/ApiError';
import { getClientKey } from '../http/getClientKey';
import { parseCallsignParameter } from '../http/parseCallsignParameter';
import type { Logger } from '../logger';
import { createCountryTableReader } from '../referenceData/countryFile';
import { completeDxRecord } from './completeDxRecord';
import { consumeDxQuota } from './consumeDxQuota';
import { readDxCache, writeDxCache } from './dxCache';
import type { DxProvider } from './DxProvider';

export interface DxRouterOptions {
  dxProvider: DxProvider;
  pool: Pool;
  logger: Logger;
  /** Uncached lookups per client and quota window. */
  dxLookupLimit: number;
}

export function createDxRouter({ dxProvider, pool, logger, dxLookupLimit }: DxRouterOptions): Router {
  const readCountryTable = createCountryTableReader(pool);
  const pendingRefreshes = new Map<string, Promise<DxRecord | null>>();

  async function refreshRecord(callsign: string, clientKey: string): Promise<DxRecord | null> {
    // A concurrent refresh can have finished since the caller read the cache.
    const [cached, countryTable] = await Promise.all([readDxCache(pool, callsign), readCountryTable()]);
    if (cached?.isFresh) return cached.record;
    const entry = await dxProvider.findEntry(callsign, () => consumeDxQuota(pool, clientKey, dxLookupLimit));
    const record = entry && completeDxRecord(entry, countryTable);
    await writeDxCache(pool, callsign, record).catch((error: unknown) => {
      logger.warn({ error }, 'DX cache write failed');
    });
    return record;
  }

  function joinRefresh(callsign: string, clientKey: string): Promise<DxRecord | null> {
    const pendingRefresh = pendingRefreshes.get(callsign);
    if (pendingRefresh)
      return pendingRefresh.catch((error: unknown) => {
        // An exceeded quota applies only to the client that started the refresh.
        if (error instanceof ApiError && error.code === 'rate_limited')
          return joinRefresh(callsign, clientKey);
        throw error;
      });
    const refresh = refreshRecord(callsign, clientKey).finally(() => pendingRefreshes.delete(callsign));
    pendingRefreshes.set(callsign, refresh);
    return refresh;
  }

  async function findRecord(callsign: string, clientKey: string): Promise<DxRecord | null> {
    const cached = await readDxCache(pool, callsign);
    if (cached?.isFresh) return cached.record;
    try {
      return await joinRefresh(callsign, clientKey);
    } catch (error) {
      if (!cached?.record) throw error;
      logger.warn({ error }, 'DX refresh failed; serving the expired record');
      return cached.record;
    }
  }

  return Router().get('/dx/:call', async (request, response) => {
    const record = await findRecord(
      parseCallsignParameter(request.params.call).callsign,
      getClientKey(request),
    );
    if (record === null) throw new ApiError('not_found');
    response.json(record);
  });
}
