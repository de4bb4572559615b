import { runCommand } from '../server/src/commands/runCommand';
import { getChromiumLaunchOptions } from './e2e/support/chromium';
import { createTestDatabase } from './support/createTestDatabase';

// Reports a missing prerequisite in one line, before hundreds of tests fail on it.
runCommand(async () => {
  getChromiumLaunchOptions();
  await (await createTestDatabase({ isMigrated: false })).drop();
});
