const USUAL_FONT_SIZE = 16;

// Styles are in pixels, which ignore the browser's font size setting unless we apply it.
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const styleScale = textScale;
