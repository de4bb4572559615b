// Gradle and Xcode run this command before a release build.
import appManifest from '../../app.json';
import { validateReleaseSettings } from './validateReleaseSettings';

for (const diagnostic of validateReleaseSettings(appManifest)) {
  console.error(diagnostic);
  if (diagnostic.startsWith('error')) process.exitCode = 1;
}
