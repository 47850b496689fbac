const MEDIA_TYPES = new Map([
  ['csv', 'text/csv'],
  ['ofx', 'application/x-ofx'],
]);

/** Every file that the app saves is an export or a PDF. */
export const mediaTypeOf = (fileName: string): string =>
  MEDIA_TYPES.get(fileName.replace(/.*\./, '')) ?? 'application/pdf';
