import { z } from 'zod';

type Cursor = string | null;

type Paging = {
  initialPageParam: Cursor;
  getNextPageParam: (page: { nextCursor: Cursor }) => Cursor;
};

/** The options of an infinite query whose pages each name the next. */
export const byCursor: Paging = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/** The shape of such a query's data. */
export function pagesOf(pageSchema: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(pageSchema), pageParams: z.array(z.string().nullable()) });
}
