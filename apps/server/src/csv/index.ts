export {
  createCsvResponse,
  formatCsvFile,
  formatCsvRecords,
  toDollars,
  type CsvColumn,
  type CsvValue,
} from './write-csv';
