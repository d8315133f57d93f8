import type { ServiceNote, ServicePhoto } from './feed';
import type { PointChunk, Trail } from './trail';

export interface TrackingCollections {
  trails: Trail;
  locationPoints: PointChunk;
  photos: ServicePhoto;
  serviceNotes: ServiceNote;
}
