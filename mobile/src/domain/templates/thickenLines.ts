import type { TemplateShapes } from './templateShapes';

const WIDTH_FACTOR = 3;

/** Widens a template's hairlines, so that they stay visible in a small picture of the page. */
export function thickenLines({ boxes, lines, texts }: TemplateShapes): TemplateShapes {
  return {
    boxes: boxes.map((box) => ({ ...box, strokeWidth: box.strokeWidth * WIDTH_FACTOR })),
    lines: lines.map((line) => ({ ...line, width: line.width * WIDTH_FACTOR })),
    texts,
  };
}
