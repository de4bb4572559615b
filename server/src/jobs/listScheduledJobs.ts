import { pruneDxCache } from '../dx/dxCache';
import { updateFccData } from '../fcc/updateFccData';
import { COUNTRY_FILE } from '../referenceData/countryFile';
import { LOTW_ACTIVITY_FILE } from '../referenceData/lotwActivity';
import { refreshReferenceFile } from '../referenceData/refreshReferenceFile';
import type { Settings } from '../settings';
import type { ScheduledJob } from './createTask';

/** Around midnight US Eastern time, after the FCC has built the last archive of the day. */
const NIGHTLY_SCHEDULE = '30 4 * * *';
const WEEKLY_SCHEDULE = '10 6 * * 1';

export function listScheduledJobs(settings: Settings): ScheduledJob[] {
  return [
    {
      name: 'update_fcc_data',
      schedule: NIGHTLY_SCHEDULE,
      run: (context) => updateFccData({ ...context, fccUrl: settings.FCC_URL }),
    },
    {
      name: 'refresh_country_file',
      schedule: WEEKLY_SCHEDULE,
      run: (context) =>
        refreshReferenceFile(COUNTRY_FILE, { ...context, baseUrl: settings.COUNTRY_FILE_URL }),
    },
    {
      name: 'refresh_lotw_activity',
      schedule: WEEKLY_SCHEDULE,
      run: (context) => refreshReferenceFile(LOTW_ACTIVITY_FILE, { ...context, baseUrl: settings.LOTW_URL }),
    },
    { name: 'prune_dx_cache', schedule: NIGHTLY_SCHEDULE, run: ({ pool }) => pruneDxCache(pool) },
  ];
}
