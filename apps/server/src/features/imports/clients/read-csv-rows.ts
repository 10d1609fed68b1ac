import { ApiError } from '@salon/api/errors';
import Papa from 'papaparse';
import { unescapeFormula } from '../../../formula-escaping';
import { assertRowLimit } from '../assert-row-limit';
import { cleanText, decodeText, isBinaryData, unifyLineEndings } from '../file-text';
import { findBestItem, HEADER_SEARCH_ROW_COUNT, scoreHeaders, type TableRow } from './table';

const DELIMITERS = [';', ',', '\t', '|'];

// The start of a PDF, vCard, iCalendar, HTML, XML, RTF or JSON file.
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|BEGIN:V|<|(\[\s*)?\{)/i;

export function readCsvRows(file: Uint8Array): TableRow[] {
  // Papa Parse supports one kind of line ending per file.
  const text = unifyLineEndings(decodeText(file));
  if (isBinaryData(text) || OTHER_FORMAT_PATTERN.test(text)) {
    throw new ApiError('invalid_client_file', 'file is neither CSV nor XLSX');
  }

  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    step({ data, errors, meta }) {
      rowNumber++;
      const cells = data.map((cell) => cell && unescapeFormula(cleanText(cell)));
      const hasUnbalancedQuotes = errors.length > 0 || data.some((cell) => spansDittoMarks(cell, meta.delimiter));
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasUnbalancedQuotes });
      // Stops early. The exact count is checked once the header is known.
      assertRowLimit(rows.length - HEADER_SEARCH_ROW_COUNT, 'rows');
    },
  });
  return rows;
}

/** Two cells that hold a lone `"` parse as one quoted cell, with everything between them as its text. */
function spansDittoMarks(cell: string, delimiter: string): boolean {
  const isCellBoundary = (character?: string): boolean => character === delimiter || character === '\n';
  return cell.includes('\n') && cell.includes(delimiter) && isCellBoundary(cell.at(0)) && isCellBoundary(cell.at(-1));
}

/** A title or commas in the values can mislead Papa Parse's guess, so a delimiter that gives more known headers wins. */
function detectDelimiter(text: string): string | undefined {
  const parseStart = (delimiter?: string): Papa.ParseResult<string[]> =>
    Papa.parse(text.trimStart().slice(0, 50_000), { delimiter, skipEmptyLines: 'greedy' });

  const guessedDelimiter = parseStart().meta.delimiter;
  return findBestItem([guessedDelimiter, ...DELIMITERS], (delimiter) => scoreHeaders(parseStart(delimiter).data));
}
