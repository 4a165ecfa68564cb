import type { Folder } from '../entities/folder';
import { buildFolderTree } from './folderTree';

function buildFolder(id: string, parentId: string | null = null, deletedAt: number | null = null): Folder {
  return { id, name: id, parentId, createdAt: 0, updatedAt: 0, deletedAt };
}

function listPaths(folders: Folder[]) {
  return buildFolderTree(folders, new Map()).map((node) => [...node.ancestorIds, node.id].join('/'));
}

test('lists folders depth first, by name', () => {
  expect(listPaths([buildFolder('b'), buildFolder('z', 'a'), buildFolder('a')])).toEqual(['a', 'a/z', 'b']);
});

test('counts the documents of subfolders', () => {
  const documentCounts = new Map(Object.entries({ a: 2, b: 3, c: 12 }));
  const tree = buildFolderTree([buildFolder('a'), buildFolder('b', 'a'), buildFolder('c', 'b')], documentCounts);
  expect(tree.map((node) => node.documentCount)).toEqual([17, 15, 12]);
});

test('puts a folder with a missing parent at the root', () => {
  expect(listPaths([buildFolder('a', 'missing')])).toEqual(['a']);
});

test('puts a folder whose parent is in Trash at the root', () => {
  expect(listPaths([buildFolder('a', null, 1), buildFolder('b', 'a')])).toEqual(['b']);
});

test('puts the members of a cycle at the root', () => {
  expect(listPaths([buildFolder('x', 'y'), buildFolder('y', 'x'), buildFolder('z', 'x')])).toEqual(['x', 'x/z', 'y']);
});
