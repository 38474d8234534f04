export * from './ArtworkGrid';
export * from './ArtworkThumbnail';
export * from './ArtworkTile';
