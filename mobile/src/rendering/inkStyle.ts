/** On screen the PDF is a separate view under the ink, so a highlight must be translucent for its text to show. */
export const HIGHLIGHTER_OPACITY = 0.4;
