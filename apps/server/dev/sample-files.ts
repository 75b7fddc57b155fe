/** Returns a file of `sizeBytes` that starts like a PDF. */
export function createPdfFile(sizeBytes = 1000): File {
  const bytes = Buffer.alloc(sizeBytes, 'content ');
  bytes.write('%PDF-1.7\n');
  return new File([bytes], 'document.pdf');
}
