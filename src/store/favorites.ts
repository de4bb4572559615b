import {
  lookupModeSchema,
  stationRecordSchema,
  type LookupMode,
  type StationRecord,
} from '@callsign-lookup/core';
import { z } from 'zod';
import { createEntryId } from './createEntryId';
import { getStationRowId } from './stationKey';
import { createTable, type TableDependencies } from './table';

const favoriteSchema = z.object({
  id: z.string(),
  callsign: z.string(),
  mode: lookupModeSchema,
  addedAt: z.number(),
  snapshot: stationRecordSchema,
});

export type Favorite = z.infer<typeof favoriteSchema>;

export function createFavorites(dependencies: TableDependencies) {
  const table = createTable(dependencies, {
    tableId: 'favorites',
    schema: favoriteSchema,
    sortCellId: 'addedAt',
  });
  let lastAddedAt = 0;

  const getFavorite = (mode: LookupMode, callsign: string) =>
    table.getRow(getStationRowId({ mode, callsign }));
  const saveFavorite = (favorite: Favorite) => table.setRow(getStationRowId(favorite), favorite);
  const removeFavorite = (favorite: Favorite) => table.deleteRow(getStationRowId(favorite));

  return {
    get: getFavorite,
    remove: removeFavorite,
    /** Undoes `remove`, unless the station was starred again in the meantime. */
    restore: (favorite: Favorite) => saveFavorite(getFavorite(favorite.mode, favorite.callsign) ?? favorite),
    list: table.listRows,
    preload: table.preloadRows,
    subscribe: table.subscribe,

    toggle: (mode: LookupMode, callsign: string, snapshot: StationRecord) => {
      const favorite = getFavorite(mode, callsign);
      // Strictly increasing, so that two additions within one millisecond keep their order.
      lastAddedAt = Math.max(dependencies.clock.now(), lastAddedAt + 1);
      if (favorite) removeFavorite(favorite);
      else saveFavorite({ id: createEntryId(), callsign, mode, addedAt: lastAddedAt, snapshot });
    },

    /** Does nothing when the station is not a favorite. */
    refreshSnapshot: (mode: LookupMode, callsign: string, snapshot: StationRecord) => {
      const favorite = getFavorite(mode, callsign);
      if (favorite) saveFavorite({ ...favorite, snapshot });
    },
  };
}
