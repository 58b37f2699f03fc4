import { MAX_PHOTOS_PER_PLANT } from '@/domain/photo';

export class PhotoConversionError extends Error {
  constructor(sourceUri: string, options?: ErrorOptions) {
    super(`${sourceUri} could not be decoded or encoded as JPEG`, options);
  }
}

export class PhotoLimitError extends Error {
  constructor(plantId: string) {
    super(`plant ${plantId} is at its limit of ${MAX_PHOTOS_PER_PLANT} photos`);
  }
}
