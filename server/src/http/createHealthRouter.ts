import { Router } from 'express';
import type { LicenseRepository } from '../licenses/LicenseRepository';
import { requireLoadedData } from './requireLoadedData';

export function createHealthRouter(licenseRepository: LicenseRepository): Router {
  return Router()
    .get('/healthz', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/readyz', async (_request, response) => {
      const updatedAt = requireLoadedData(await licenseRepository.findUpdatedAt(), 'FCC data');
      const ageSeconds = Math.max(Math.round((Date.now() - updatedAt.getTime()) / 1000), 0);
      response.json({ status: 'ready', updatedAt, ageSeconds });
    });
}
