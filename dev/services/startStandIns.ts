import express, { type RequestHandler } from 'express';
import { startHttpServer } from '../../server/src/http/startHttpServer';
import { SAMPLE_CALLSIGNS, type SampleData } from '../fccArchive';
import { createCallookStandIn } from './callookStandIn';
import { createCountryFileStandIn, createFccStandIn, createLotwStandIn } from './downloadStandIns';
import { createHamQthStandIn, STAND_IN_CREDENTIALS } from './hamQthStandIn';
import { SAMPLE_DX_STATIONS } from './sampleDxStations';
import { createSolarFeedStandIn } from './solarFeedStandIn';
import { createSpaceWeatherStandIn } from './spaceWeatherStandIn';

export const LOOPBACK_HOST = '127.0.0.1';

function listLotwUsers({ licenses }: SampleData): string[] {
  const stations = [
    ...SAMPLE_DX_STATIONS.filter(({ name }) => name),
    ...licenses.filter((_, index) => index % 5 === 0),
  ];
  return [SAMPLE_CALLSIGNS.club, SAMPLE_CALLSIGNS.person, ...stations.map(({ callsign }) => callsign)];
}

/** Serves a stand-in for each outside service on one loopback port. `interceptors` see each request first. */
export async function startStandIns(sampleData: SampleData, ...interceptors: RequestHandler[]) {
  const app = express();
  for (const interceptor of interceptors) app.use(interceptor);
  app
    .use('/callook', createCallookStandIn(sampleData.licenses))
    .use('/hamqsl', createSolarFeedStandIn())
    .use('/swpc', createSpaceWeatherStandIn())
    .use('/hamqth', createHamQthStandIn())
    .use('/fcc', await createFccStandIn(sampleData))
    .use('/lotw', createLotwStandIn(listLotwUsers(sampleData)))
    .use('/country-files', createCountryFileStandIn());
  const { url, close } = await startHttpServer(app, { host: LOOPBACK_HOST, port: 0 });
  return {
    /** The services that the app calls directly. */
    serviceUrls: {
      licenseServiceUrl: `${url}/callook`,
      solarFeedUrl: `${url}/hamqsl`,
      spaceWeatherUrl: `${url}/swpc`,
    },
    /** The environment variables that direct the server and the worker to the stand-ins. */
    environment: {
      HAMQTH_URL: `${url}/hamqth`,
      HAMQTH_CALLSIGN: STAND_IN_CREDENTIALS.callsign,
      HAMQTH_PASSWORD: STAND_IN_CREDENTIALS.password,
      FCC_URL: `${url}/fcc`,
      LOTW_URL: `${url}/lotw`,
      COUNTRY_FILE_URL: `${url}/country-files`,
    },
    close,
  };
}
