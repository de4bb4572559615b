import { z } from 'zod';

/** The publisher of Google's sample identifiers, which serve test ads. */
const SAMPLE_PUBLISHER_ID = 'ca-app-pub-3940256099942544';

const baseUrlSchema = z
  .string()
  .regex(
    /^https:\/\/[^\s/?#@]+(\/[^\s/?#]+)*$/,
    'expected an https URL without a trailing slash, query or credentials',
  );
const adUnitIdSchema = z.string().regex(/^ca-app-pub-\d+\/\d+$/, 'expected ca-app-pub-<digits>/<digits>');
const adAppIdSchema = z.string().regex(/^ca-app-pub-\d+~\d+$/, 'expected ca-app-pub-<digits>~<digits>');

const appManifestSchema = z.object({
  release: z.object({
    services: z.object({
      serverUrl: baseUrlSchema,
      licenseServiceUrl: baseUrlSchema,
      solarFeedUrl: baseUrlSchema,
      spaceWeatherUrl: baseUrlSchema,
    }),
    removeAdsProductId: z
      .string()
      .regex(/^[a-z0-9][a-z0-9_.]*$/, 'expected lowercase letters, digits, underscores and periods'),
    bannerAdUnitIds: z.object({ android: adUnitIdSchema, ios: adUnitIdSchema }),
  }),
  'react-native-google-mobile-ads': z.object({ android_app_id: adAppIdSchema, ios_app_id: adAppIdSchema }),
});

/** Returns the diagnostics for the contents of app.json. Xcode displays lines with these prefixes. */
export function validateReleaseSettings(appManifest: unknown): `${'error' | 'warning'}: ${string}`[] {
  const { data, error } = appManifestSchema.safeParse(appManifest);
  if (error)
    return error.issues.map(({ path, message }) => `error: app.json ${path.join('.')}: ${message}` as const);
  return JSON.stringify(data).includes(SAMPLE_PUBLISHER_ID)
    ? [`warning: app.json has sample ad identifiers (${SAMPLE_PUBLISHER_ID}), so this build shows test ads`]
    : [];
}
