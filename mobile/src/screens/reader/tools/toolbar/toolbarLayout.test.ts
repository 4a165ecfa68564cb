import { TOOL_IDS } from '../../../../domain/tools/toolOptions';
import { layOutToolbar } from './toolbarLayout';

test('drops two quick colours before it hides a tool', () => {
  expect(layOutToolbar(TOOL_IDS, 'pen', 10)).toMatchObject({ overflowToolIds: [], showsAllQuickColors: false });
});

test('moves the lasso, memo and mask into the menu on a phone', () => {
  expect(layOutToolbar(TOOL_IDS, 'pen', 8).overflowToolIds).toEqual(['lasso', 'memo', 'mask']);
});

test('keeps the active tool in the bar', () => {
  expect(layOutToolbar(TOOL_IDS, 'mask', 7).visibleToolIds).toEqual(['read', 'pen', 'highlighter', 'eraser', 'mask']);
});
