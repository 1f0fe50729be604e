import { toBlob } from 'html-to-image';
import { copyText } from './clipboard';

function downloadBlob(blob, fileName) {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

export const shareText = copyText;

export async function shareFile({ fileName, mimeType, content }) {
  downloadBlob(new Blob([content], { type: mimeType }), fileName);
}

export async function shareViewAsPicture(view) {
  downloadBlob(await toBlob(view, { pixelRatio: 3 }), 'matchnight-table.png');
}
