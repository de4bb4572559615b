import type { Pool } from 'pg';
import { findArchiveTime } from '../fcc/ingestLog';
import type { LicenseRepository } from './LicenseRepository';
import { findByCallsigns } from './sql/findByCallsigns';
import { findByCriteria } from './sql/findByCriteria';
import { findByPattern } from './sql/findByPattern';
import { findByPrefix } from './sql/findByPrefix';
import { findHistory } from './sql/findHistory';

export function createPostgresLicenseRepository(pool: Pool): LicenseRepository {
  return {
    findUpdatedAt: () => findArchiveTime(pool, 'licenses'),
    findByPrefix: (prefix, limit) => findByPrefix(pool, prefix, limit),
    findByPattern: (pattern, limit) => findByPattern(pool, pattern, limit),
    findByCallsigns: (callsigns, limit) => findByCallsigns(pool, callsigns, limit),
    findByCriteria: (criteria, limit, offset) => findByCriteria(pool, criteria, limit, offset),
    findHistory: (callsign) => findHistory(pool, callsign),
  };
}
