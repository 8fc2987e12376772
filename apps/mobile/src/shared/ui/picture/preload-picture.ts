/** A phone caches a picture under its id, which expo-image's prefetch can't be given. */
export const preloadPicture = (_address: string): void => {};
