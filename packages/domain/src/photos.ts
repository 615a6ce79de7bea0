export const MAX_PHOTOS = 8;
export const MAX_PHOTO_MEGABYTES = 10;
/** The length of the largest photo, as base64. */
export const MAX_PHOTO_CHARACTERS = Math.ceil((MAX_PHOTO_MEGABYTES * 1024 * 1024) / 3) * 4;
