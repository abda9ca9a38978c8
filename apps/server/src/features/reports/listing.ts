/** Rows that can be too many to hold at once. */
export type Rows<Row> = {
  read(offset: number, count: number): Promise<Row[]>;
  inBatches(): AsyncIterable<Row[]>;
};

/** A report for one filter. Its rows are read only when a page or a download asks for them. */
export type Listing<Row, Totals> = { totals: Totals; rowCount: number; rows: Rows<Row> };

const BATCH_SIZE = 50;

export function rowsFrom<Row>(all: Row[]): Rows<Row> {
  return {
    read: async (offset, count) => all.slice(offset, offset + count),
    async *inBatches() {
      for (let offset = 0; offset < all.length; offset += BATCH_SIZE) {
        yield all.slice(offset, offset + BATCH_SIZE);
      }
    },
  };
}

export function mapBatches<From, To>(
  rows: Rows<From>,
  present: (batch: From[]) => To[] | Promise<To[]>,
): Rows<To> {
  return {
    read: async (offset, count) => present(await rows.read(offset, count)),
    async *inBatches() {
      for await (const batch of rows.inBatches()) yield present(batch);
    },
  };
}
