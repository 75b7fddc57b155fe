import { strToU8, zipSync } from 'fflate';

const OPEN_XML_SCHEMAS = 'http://schemas.openxmlformats.org';

/** Returns a Word document with one paragraph. */
export function createDocxFile(): File {
  const bytes = zipSync({
    '[Content_Types].xml': strToU8(`<Types xmlns="${OPEN_XML_SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml"
        ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
    </Types>`),
    '_rels/.rels': strToU8(`<Relationships xmlns="${OPEN_XML_SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Target="word/document.xml"
        Type="${OPEN_XML_SCHEMAS}/officeDocument/2006/relationships/officeDocument"/>
    </Relationships>`),
    'word/document.xml': strToU8(`<document xmlns="${OPEN_XML_SCHEMAS}/wordprocessingml/2006/main">
      <body><p><r><t>Name, unit and date:</t></r></p></body>
    </document>`),
  });
  return new File([new Uint8Array(bytes)], 'document.docx');
}

/** Returns a file of `sizeBytes` that starts like a PDF. */
export function createPdfFile(sizeBytes = 1000): File {
  const bytes = Buffer.alloc(sizeBytes, 'content ');
  bytes.write('%PDF-1.7\n');
  return new File([bytes], 'document.pdf');
}
