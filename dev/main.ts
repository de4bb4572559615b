import { z } from 'zod';
import { runCommand } from '../server/src/commands/runCommand';
import { waitForShutdownSignal } from '../server/src/commands/waitForShutdownSignal';
import { portSchema, readSettings, settingsSchema } from '../server/src/settings';
import { StartupError } from '../server/src/StartupError';
import { startPreview } from './browser/startPreview';
import { ensureDatabase } from './databases';
import { SAMPLE_CALLSIGNS } from './fccArchive';
import { SAMPLE_DX_STATIONS } from './services/sampleDxStations';
import { startServices } from './services/startServices';

const devSettingsSchema = z.object({
  PORT: settingsSchema.shape.PORT,
  PREVIEW_PORT: portSchema.default(5173),
});

const LIVE_NOTES = [
  'Live data. Search is unavailable until the FCC download is loaded, which takes some minutes the first time.',
  'Set LOG_LEVEL=info to follow it.',
];

const SAMPLE_NOTES = [
  'Sample data: every person is invented. Callsigns to try:',
  `VFO A    ${SAMPLE_CALLSIGNS.club}  ${SAMPLE_CALLSIGNS.person}  ${SAMPLE_CALLSIGNS.formerCallsign} (a former call)  ` +
    `${SAMPLE_CALLSIGNS.gracePeriod} (expired)  K1?BC (half copied)`,
  `VFO B    ${SAMPLE_DX_STATIONS.map(({ callsign }) => callsign).join('  ')}  LA/HB9HJQ`,
  `Vanity   ${SAMPLE_CALLSIGNS.threeHolders} (three holders)  ${SAMPLE_CALLSIGNS.waitingPeriod} (waiting period)  ` +
    `${SAMPLE_CALLSIGNS.pendingApplications} (pending applications)`,
];

runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const unknownArgument = commandArguments.find((argument) => argument !== '--live');
  if (unknownArgument !== undefined)
    throw new StartupError(`Unknown argument ${unknownArgument}. Usage: npm run dev [-- --live]`);
  const isLive = commandArguments.includes('--live');
  const { PORT: apiPort, PREVIEW_PORT: previewPort } = readSettings(devSettingsSchema, process.env);

  const databaseUrl = await ensureDatabase(isLive ? 'callsign_lookup_live' : 'callsign_lookup_dev');
  const services = await startServices({ databaseUrl, apiPort, isLive });
  const preview = await startPreview({ config: services.config, port: previewPort, isLive }).catch(
    async (error: unknown) => {
      await services.close();
      throw new StartupError(
        `Cannot start the preview on PREVIEW_PORT ${previewPort}: ${(error as Error).message}`,
      );
    },
  );
  const shutdownSignal = waitForShutdownSignal();
  console.log(
    [
      '',
      `Preview  ${preview.url}`,
      `API      ${services.config.serverUrl}`,
      '',
      ...(isLive ? LIVE_NOTES : SAMPLE_NOTES),
      '',
      'Ctrl-C stops everything.',
    ].join('\n'),
  );
  await shutdownSignal;
  await Promise.all([preview.close(), services.close()]);
});
