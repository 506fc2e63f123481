export * from './PhotoField';
export * from './PhotoThumbnail';
export * from './PhotoViewer';
export * from './StoredImage';
export * from './uploadDocument';
export * from './useFileExport';
export * from './usePhotoUpload';
export * from './useRemoteSource';
