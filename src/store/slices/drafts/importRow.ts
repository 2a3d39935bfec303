/** A pasted row under review. */
export interface ImportRow {
  id: string;
  lineNumber: number;
}
