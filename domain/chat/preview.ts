import type { LastMessage } from './thread';

/** Words a message as one line. The server's notifications and the app's inbox share it. */
export function formatPreview({ kind, preview }: Pick<LastMessage, 'kind' | 'preview'>): string {
  switch (kind) {
    case 'text':
      return preview;
    case 'photo':
      return preview ? `Foto: ${preview}` : 'Foto';
    case 'dogCard':
      return `Cuidados de ${preview}`;
  }
}
