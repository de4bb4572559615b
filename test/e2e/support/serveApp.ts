import { once } from 'node:events';
import { startTestApp } from './startTestApp';

async function serveApp(): Promise<void> {
  const app = await startTestApp();
  console.log(`Preview: ${app.url}`);
  // On SIGTERM, Vite exits the process before the database is dropped.
  await once(process, 'SIGINT');
  await app.close();
}

void serveApp();
