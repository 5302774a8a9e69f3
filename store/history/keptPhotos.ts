import type { PhotoFiles } from '../../types/photos';
import type { Observation } from '../../types/records';

/** Never fails: what cannot be removed now is swept at the next start. */
export async function removePhotosOf(
  observations: readonly Pick<Observation, 'sourceImageUri'>[],
  photos: PhotoFiles,
): Promise<void> {
  await Promise.allSettled(
    observations.map(({ sourceImageUri: name }) => name && photos.remove(name)),
  );
}

/** Removes every kept photo that none of `observations` points to. */
export async function sweepPhotos(
  observations: readonly Observation[],
  photos: PhotoFiles,
): Promise<void> {
  const orphans = new Set<string | null>(await photos.listKept());
  if (orphans.size > 0) {
    observations.forEach(({ sourceImageUri }) =>
      orphans.delete(sourceImageUri),
    );
    await Promise.all([...orphans].map(name => name && photos.remove(name)));
  }
}
