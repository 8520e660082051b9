import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { AppError } from '@garaa/domain/common/errors';
import { mediaKeySchema } from '@garaa/domain/media/media';
import type { Response } from 'express';
import { onRequest, type Request } from 'firebase-functions/https';
import { signInCodeSecret } from '../auth/parameters';
import { auth } from '../core/admin';
import { requireActiveUser } from '../users/users';
import { findMedia, readMediaBytes } from './mediaStorage';
import { uploadMedia } from './uploadMedia';

async function receiveMedia(key: string, request: Request, response: Response): Promise<void> {
  const idToken = request.get('authorization')?.replace('Bearer ', '') ?? '';
  const claims = await auth.verifyIdToken(idToken).catch(() => null);
  const user = await requireActiveUser(claims?.uid ?? null);
  response.json({ key: await uploadMedia(user, key, request.rawBody ?? Buffer.alloc(0)) });
}

async function serveMedia(key: string, request: Request, response: Response): Promise<void> {
  const size = request.query.size === 'thumbnail' ? 'thumbnail' : 'full';
  const stored = mediaKeySchema.safeParse(key).success ? await findMedia(key) : null;
  const byteCount = stored?.byteCounts[size];
  if (!stored || !byteCount)
    throw new AppError('not_found', `No media of size=${size} for the key`);

  const ranges = request.range(byteCount);
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${byteCount}`).sendStatus(416);
    return;
  }
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: byteCount - 1 };
  const bytes = await readMediaBytes(key, size, start, end);
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${byteCount}`);
  response
    .set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'private, max-age=31536000, immutable',
      'Content-Type': stored.contentType,
      'X-Content-Type-Options': 'nosniff',
    })
    .send(bytes);
}

/**
 * `PUT /{requestedKey}` uploads and replies with the key, `GET /{key}?size=` downloads, and
 * `/health` is the reachability probe.
 */
export const media = onRequest(
  {
    region: FUNCTIONS_REGION,
    secrets: [signInCodeSecret],
    memory: '1GiB',
    concurrency: 20,
    cors: true,
  },
  async (request, response) => {
    const key = request.path.slice(1);
    try {
      if (key === 'health') response.sendStatus(204);
      else if (request.method === 'PUT') await receiveMedia(key, request, response);
      else await serveMedia(key, request, response);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      response
        .status(error.code === 'not_found' ? 404 : 400)
        .json({ code: error.code, message: error.message });
    }
  },
);
