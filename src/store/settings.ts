import { ANTENNA_TYPES, lookupModeSchema, OPERATING_MODES } from '@callsign-lookup/core';
import { z } from 'zod';
import type { Region } from '../platform/Platform';
import type { Documents, StoredDocument } from './documents';

/** The United States with its territories, the United Kingdom, Liberia and Myanmar. */
const MILE_COUNTRY_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'GB', 'LR', 'MM'];

const SETTING_SCHEMAS = {
  units: z.enum(['mi', 'km']),
  adConsent: z.enum(['unknown', 'granted', 'denied']),
  lastVfo: lookupModeSchema,
  /** Typed by the user, and never derived from the device position. */
  myGrid: z.string().nullable(),
  outlookMode: z.enum(OPERATING_MODES),
  outlookPowerWatts: z.number().positive(),
  outlookAntenna: z.enum(ANTENNA_TYPES),
};

export type Settings = { [Key in keyof typeof SETTING_SCHEMAS]: z.infer<(typeof SETTING_SCHEMAS)[Key]> };

function getSettingDocument(key: keyof Settings): StoredDocument<unknown> {
  return { name: key, schema: SETTING_SCHEMAS[key] };
}

export function createSettings(documents: Documents, region: Region) {
  const defaults: Settings = {
    units: MILE_COUNTRY_CODES.includes(region.getCountryCode() ?? '') ? 'mi' : 'km',
    adConsent: 'unknown',
    lastVfo: 'US',
    myGrid: null,
    outlookMode: 'SSB',
    outlookPowerWatts: 100,
    outlookAntenna: 'wire',
  };

  return {
    get: <Key extends keyof Settings>(key: Key) =>
      (documents.get(getSettingDocument(key)) ?? defaults[key]) as Settings[Key],
    update: (changes: Partial<Settings>) => {
      for (const [key, value] of Object.entries(changes))
        documents.set(getSettingDocument(key as keyof Settings), value);
    },
    subscribe: documents.subscribe,
  };
}
