import Papa from 'papaparse'

/** Only whole numbers are written, because the decimal separator depends on the locale. */
export type CsvCell = string | number | null

/** Without it, Excel reads the file in the system's legacy encoding and breaks accents. */
const BYTE_ORDER_MARK = '\uFEFF'

/** Text that a spreadsheet would read as a formula, as a date ("1/8") or without its zeros. */
const CONVERTED_TEXT_PATTERN = /^[=+\-@\t\r]|^\d+([/.:-]\d+)+$|^0\d+$/

/** Escapes each distinct text once: papaparse takes seconds for every cell of a large library. */
export function createRowFormatter(): (cells: CsvCell[]) => string {
    const escapedTexts = new Map<string, string>()

    function escapeText(text: string): string {
        const escaped = Papa.unparse([[text]], { escapeFormulae: CONVERTED_TEXT_PATTERN })
        escapedTexts.set(text, escaped)
        return escaped
    }

    return cells =>
        cells
            .map(cell =>
                typeof cell === 'string' ? (escapedTexts.get(cell) ?? escapeText(cell)) : cell,
            )
            .join(',')
}

export function joinCsvLines(header: string, lines: string[]): string {
    return BYTE_ORDER_MARK + [header].concat(lines).join('\r\n')
}
