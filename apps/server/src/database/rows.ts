/** Names the values of rows that came as lists. */
export const toRows = <Row>(columns: readonly string[], lists: readonly unknown[][]): Row[] =>
  lists.map((values) => {
    const row: Record<string, unknown> = {};
    let index = 0;
    for (const column of columns) row[column] = values[index++];
    return row as Row;
  });
