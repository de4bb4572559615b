import { once } from 'node:events';
import { startTestApp } from './startTestApp';

async function serveApp(): Promise<void> {
  const app = await startTestApp();
  console.log(`Preview: ${app.url}`);
  await once(process, 'SIGTERM');
  await app.close();
}

void serveApp();
