const BLANK_JPEG_BASE64 =
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCABAAEABAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAL/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AKAAAAAAAAAAAAAAAAAAAAAf/9k=';

/** A valid 64 × 64 grey JPEG, which the server accepts as a photo. */
export const BLANK_JPEG: Uint8Array = Uint8Array.from(atob(BLANK_JPEG_BASE64), (character) =>
  character.charCodeAt(0),
);
