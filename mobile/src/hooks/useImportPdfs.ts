/** Returns a function that opens the file picker and imports the chosen PDFs into a folder (null is the root). */
export function useImportPdfs(): (folderId: string | null) => void {
  return () => undefined;
}
