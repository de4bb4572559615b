import { startBuiltPreview, type Preview } from '../../../dev/browser/startPreview';
import { startServices } from '../../../dev/services/startServices';
import { createTestDatabase } from '../../support/createTestDatabase';

/** Starts the API, the stand-in services and an optimized preview on a temporary database with the sample data. */
export async function startTestApp(): Promise<Preview> {
  const database = await createTestDatabase();
  const services = await startServices({ databaseUrl: database.databaseUrl, apiPort: 0, isLive: false });
  const closeServices = () => services.close().then(database.drop);
  try {
    const preview = await startBuiltPreview({ config: services.config, port: 0, isLive: false });
    return { url: preview.url, close: () => preview.close().then(closeServices) };
  } catch (error) {
    await closeServices();
    throw error;
  }
}
