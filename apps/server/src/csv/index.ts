export {
  createCsvResponse,
  createPagedCsvResponse,
  CSV_CONTENT_TYPE,
  formatBoolean,
  formatCsvFile,
  formatCsvRecords,
  toDollars,
  type CsvColumns,
  type CsvValue,
} from './write-csv';
