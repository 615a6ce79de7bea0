import type { FileReply } from '../http/route';

const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

export const fileReply = (
  stem: string,
  format: keyof typeof MEDIA_TYPES,
  bytes: FileReply['bytes'],
): FileReply => ({
  mediaType: MEDIA_TYPES[format],
  fileName: `${stem}.${format}`,
  bytes,
});
