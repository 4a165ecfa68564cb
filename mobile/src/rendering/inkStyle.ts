/** Keeps text visible where a highlight cannot blend with the PDF view: while it is drawn, and before Android 10. */
export const HIGHLIGHTER_OPACITY = 0.4;
