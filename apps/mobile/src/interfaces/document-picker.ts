export type DocumentPicker = object;
