import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { AppError } from '@garaa/domain/common/errors';
import { HttpsError, onCall, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import { AREAS } from './areas';
import { signInCodeSecret, smtpUrl } from './auth/parameters';

const envelopeSchema = z.object({ name: z.string(), input: z.unknown() });

const callablesByName = new Map(
  AREAS.flatMap((area) => area.callables).map((callable) => [callable.contract.name, callable]),
);

/** Google's front end appends the peer address; the caller controls the earlier entries. */
function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
}

/** Dispatches every callable, so a rarely used one shares warm instances with the busy ones. */
export const api = onCall(
  {
    region: FUNCTIONS_REGION,
    secrets: [smtpUrl, signInCodeSecret],
    memory: '512MiB',
    timeoutSeconds: 120,
  },
  async ({ data, auth, rawRequest }) => {
    try {
      const envelope = envelopeSchema.safeParse(data).data;
      const callable = callablesByName.get(envelope?.name ?? '');
      if (!callable) throw new AppError('invalid_input', 'data.name is not the name of a callable');
      return await callable.invoke(envelope?.input, {
        userId: auth?.uid ?? null,
        ipAddress: getIpAddress(rawRequest),
      });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError('failed-precondition', error.message, { code: error.code });
    }
  },
);
