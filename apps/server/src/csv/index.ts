export { createCsvResponse, toDollars, writeCsv, type CsvColumn } from './write-csv';
