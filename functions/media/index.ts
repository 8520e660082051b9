export { media } from './mediaEndpoint';
export { deleteAbandonedUploadsDaily } from './unusedPhotos';
