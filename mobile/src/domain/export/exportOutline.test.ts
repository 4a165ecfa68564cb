import { selectOutline } from './exportOutline';

const getPage = (index: number) => ({ id: `page-${index}`, documentId: 'document', index });

function buildOutlineItem(title: string, depth: number, pageIndex: number) {
  const targetPageId = getPage(pageIndex).id;
  return { id: title, documentId: 'document', title, depth, pageIndex, targetPageId, sortOrder: 0 };
}

const OUTLINE = [
  buildOutlineItem('Biology', 0, 0),
  buildOutlineItem('Cells', 1, 1),
  buildOutlineItem('Enzymes', 1, 2),
  buildOutlineItem('Chemistry', 0, 4),
];

test('keeps the entries of the selected pages, at their indexes in the output', () => {
  expect(selectOutline(OUTLINE, [3, 4].map(getPage))).toEqual([{ title: 'Chemistry', depth: 0, sourcePageIndex: 1 }]);
});

test('keeps the heading above a selected entry', () => {
  expect(selectOutline(OUTLINE, [getPage(2)])).toEqual([
    { title: 'Biology', depth: 0, sourcePageIndex: 0 },
    { title: 'Enzymes', depth: 1, sourcePageIndex: 0 },
  ]);
});
