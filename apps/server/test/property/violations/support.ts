import { extractPdfText } from '../../support/pdf';

export async function downloadPdfText(user, { pdfUrl }) {
  return extractPdfText((await user.download(pdfUrl)).bytes);
}
