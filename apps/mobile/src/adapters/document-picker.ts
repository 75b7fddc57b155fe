import { LIMITS } from '@hoa/contract';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'react-native-compressor';
import type { DocumentKind, DocumentPicker, PickedDocument } from '../interfaces/document-picker';
import { getTransferDirectory } from './transfer-directory';

const CONVERTED_IMAGE_EDGE_PIXELS = 4096;

/** Android's file providers label a CSV file as plain text or as an old Excel file, too. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

const PICKER_TYPES: Record<DocumentKind, string[]> = {
  document: [types.pdf, types.images, types.docx, ...SPREADSHEET_TYPES],
  spreadsheet: SPREADSHEET_TYPES,
  // Neither system has a type for OFX, QFX or QBO.
  bankFile: [types.allFiles],
};

async function copyToCache(uri: string): Promise<string> {
  // iOS puts the name in the multipart header unescaped, so the copy does not take the user's name for it.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: uri=${uri}, copyError=${copy.copyError}`);
  }
  return copy.localUri;
}

/** Requests base64: for a URI, Android returns the source whenever the JPEG is larger, as it is for most HEIC files. */
async function convertToJpeg(file: File): Promise<void> {
  const jpegBase64 = await Image.compress(file.uri, {
    compressionMethod: 'auto',
    maxWidth: CONVERTED_IMAGE_EDGE_PIXELS,
    maxHeight: CONVERTED_IMAGE_EDGE_PIXELS,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
  await file.write(jpegBase64, { encoding: 'base64' });
}

async function pickFile(kind: DocumentKind): Promise<PickedDocument> {
  const [picked] = await pick({ type: PICKER_TYPES[kind] });
  const name = picked.name ?? 'File';
  // The caller refuses a file over the limit, so it is not worth copying.
  if (picked.size !== null && picked.size > LIMITS.fileBytes) {
    return { uri: picked.uri, name, sizeBytes: picked.size };
  }
  const file = new File(await copyToCache(picked.uri));
  if (/^image\/hei[cf]/.test(picked.type ?? '')) {
    await convertToJpeg(file);
  }
  const directory = getTransferDirectory(randomUUID());
  directory.create({ intermediates: true });
  await file.move(directory);
  return { uri: file.uri, name, sizeBytes: file.size };
}

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument(kind) {
      try {
        return await pickFile(kind);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
