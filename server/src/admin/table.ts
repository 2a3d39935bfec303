type Cell = string | number | boolean | null;

/** Cells hold users' text, whose control characters a terminal would execute. */
function formatCell(cell: Cell): string {
  return String(cell ?? '').replace(/\p{Control}/gu, ' ');
}

export function formatTable(headings: string[], rows: Cell[][]): string {
  const lines = [headings, ...rows].map((row) => row.map(formatCell));
  const columnWidths = headings.map((_, columnIndex) =>
    lines.reduce((width, cells) => Math.max(width, cells[columnIndex]?.length ?? 0), 0),
  );
  return lines
    .map((cells) => cells.map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex] ?? 0)))
    .map((cells) => cells.join('  ').trimEnd())
    .join('\n');
}
