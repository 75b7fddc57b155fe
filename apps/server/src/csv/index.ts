export {
  createCsvResponse,
  formatBoolean,
  formatCsvFile,
  formatCsvRecords,
  toDollars,
  type CsvColumns,
  type CsvValue,
} from './write-csv';
