/** The history could not be read or written. */
export class StorageError extends Error {
  name = 'StorageError';
}

/** The photo has more pixels than the app will decode. */
export class PhotoTooLargeError extends Error {
  name = 'PhotoTooLargeError';
}
