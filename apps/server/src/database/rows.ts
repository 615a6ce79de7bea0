/** Names the values of rows that came as lists. */
export const toRows = <Row>(columns: readonly string[], lists: readonly unknown[][]): Row[] =>
  lists.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => (row[column] = values[index]));
    return row as Row;
  });
