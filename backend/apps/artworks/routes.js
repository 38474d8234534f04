import { createNotFoundError } from '../../http/errors.js';
import { sendGzippedJson } from '../../http/gzippedJson.js';
import { deleteArtwork, getGalleryPage, saveArtwork } from './gallery.js';
import { parseUploadForm } from './multipart.js';
import { findArtworkFile } from './queries.js';
import { artworkParamsSchema, pageQuerySchema, uploadSchema } from './schemas.js';

const WRITE_LIMIT = { name: 'artworkWrites', limit: 120, windowSeconds: 60 };

const FILE_SENDERS = {
  image: (response, file) => response.type('png').send(file),
  thumbnail: (response, file) => response.type('webp').send(file),
  drawing: sendGzippedJson,
};

export function createRoutes({ pool }) {
  const fileRoutes = Object.entries(FILE_SENDERS).map(([fileKind, sendFile]) => ({
    method: 'get',
    path: `/artworks/:id/${fileKind}`,
    access: 'anyUser',
    params: artworkParamsSchema,
    async handler({ user, params, response }) {
      const file = await findArtworkFile(pool, {
        artworkId: params.id,
        fileKind,
        viewerId: user.id,
      });
      if (!file) throw createNotFoundError('picture');
      await sendFile(response, file);
    },
  }));

  return [
    {
      method: 'get',
      path: '/artworks',
      access: 'anyUser',
      query: pageQuerySchema,
      handler: ({ user, query }) => getGalleryPage(pool, user.id, query),
    },
    {
      method: 'post',
      path: '/artworks',
      access: 'anyUser',
      rateLimit: WRITE_LIMIT,
      middleware: [parseUploadForm],
      body: uploadSchema,
      handler: ({ user, body, request }) =>
        saveArtwork(pool, user.id, { ...body, png: request.file?.buffer }),
    },
    {
      method: 'delete',
      path: '/artworks/:id',
      access: 'anyUser',
      rateLimit: WRITE_LIMIT,
      params: artworkParamsSchema,
      handler: ({ user, params }) => deleteArtwork(pool, user.id, params.id),
    },
    ...fileRoutes,
  ];
}
