/** The kinds of record whose changes are versioned for backup. A `page` version covers the page's annotations. */
export type VersionedKind = 'folder' | 'document' | 'page' | 'omrSession' | 'reviewRating';

/** The kinds of stored data that a local query can depend on. */
export type RecordKind = VersionedKind | 'pastPaper' | 'remoteChange' | 'pageText' | 'thumbnail';
