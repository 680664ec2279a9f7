export const IMAGE_SIZE = { width: 1080, height: 1350 };

/** In points. At half the image's size, no screen of 2x or denser has to upscale the capture. */
export const CARD_SIZE = { width: IMAGE_SIZE.width / 2, height: IMAGE_SIZE.height / 2 };
export const CARD_PADDING = 40;
export const CARD_CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_PADDING;
