import Papa from 'papaparse'

/** Only whole numbers are written, because the decimal separator depends on the locale. */
export type CsvCell = string | number | null

/** Without it, Excel reads the file in the system's legacy encoding and breaks accents. */
const BYTE_ORDER_MARK = '\uFEFF'

/** papaparse's default pattern misses a value that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/

export function formatCsv(header: string[], rows: CsvCell[][]): string {
    return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN })
}
