import { Router } from 'express';
import type { LicenseRepository } from '../licenses/LicenseRepository';
import { ApiError } from './ApiError';

export function createHealthRouter(licenseRepository: LicenseRepository): Router {
  return Router()
    .get('/healthz', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/readyz', async (_request, response) => {
      const updatedAt = await licenseRepository.findUpdatedAt();
      if (updatedAt === null) throw new ApiError('unavailable', 'no FCC archive has been loaded');
      const ageSeconds = Math.max(Math.round((Date.now() - updatedAt.getTime()) / 1000), 0);
      response.json({ status: 'ready', updatedAt, ageSeconds });
    });
}
