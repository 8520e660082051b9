import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { MEDIA_FUNCTION_NAME } from '@garaa/domain/media/media';
import { z } from 'zod';

export interface NativeConfiguration {
  firebase: { apiKey: string; projectId: string };
  /** The base URL of the media function, without a trailing slash. */
  mediaUrl: string;
  sentryDsn?: string;
  mapboxToken?: string;
}

const requiredSettingSchema = z.string().trim().min(1);

/** A variable left blank in `.env` counts as unset. */
function createOptionalSettingSchema(
  valueSchema: z.ZodType<string, string>,
): z.ZodType<string | undefined, string | undefined> {
  return z
    .string()
    .trim()
    .optional()
    .transform((value) => value || undefined)
    .pipe(valueSchema.optional());
}

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSettingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSettingSchema.regex(/^[a-z][a-z0-9-]+$/),
  EXPO_PUBLIC_SENTRY_DSN: createOptionalSettingSchema(z.url()),
  // A secret token (`sk.`) would be readable by anyone who has the app.
  EXPO_PUBLIC_MAPBOX_TOKEN: createOptionalSettingSchema(z.string().startsWith('pk.')),
});

type Environment = Partial<Record<keyof z.input<typeof environmentSchema>, string>>;

/** Throws an error that names each missing or malformed variable. */
export function parseConfiguration(environment: Environment): NativeConfiguration {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid configuration; see .env.example\n${z.prettifyError(error)}`);

  const projectId = data.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return {
    firebase: { apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY, projectId },
    mediaUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/${MEDIA_FUNCTION_NAME}`,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
    mapboxToken: data.EXPO_PUBLIC_MAPBOX_TOKEN,
  };
}
