import type { Context } from "#shared/context";
import { type DatedRow, type Page, readNewestFirstCursor, toNewestFirstPage } from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer } from "#shared/visibility";
import { requirePerson } from "./profiles";

export type ListAbout<Item> = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  cursor?: string,
) => Promise<Page<Item>>;

/** A list about the person `id`, newest first, which is a 404 if the viewer may not see them. */
export const listAbout =
  <Row extends DatedRow, Item>(
    select: (ctx: Context, values: Record<string, unknown>) => Promise<Row[]>,
    present: (row: Row, ctx: Context, viewer: Viewer) => Item,
  ): ListAbout<Item> =>
  async (ctx, viewer, id, cursor) => {
    await requirePerson(ctx, viewer, id);
    const rows = await select(ctx, { id, ...readNewestFirstCursor(cursor), ...asViewer(viewer) });
    return toNewestFirstPage(rows, (row) => present(row, ctx, viewer));
  };
