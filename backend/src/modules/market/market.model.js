import { toSnakeCaseRow } from "../../config/database.js";

/** Makes other writers wait until the transaction ends. Readers are not blocked. */
export function lockFigures(database) {
  return database.raw("LOCK TABLE market_figures IN SHARE ROW EXCLUSIVE MODE");
}

/** Lists the figures that match `conditions`, curated before imported. */
export async function listFigures(database, conditions) {
  const rows = await database("marketFigures")
    .where(conditions)
    .orderBy("isCurated", "desc")
    .select("figure");
  return rows.map((row) => row.figure);
}

export function listRoleFigures(database, roleIds, regions) {
  return listFigures(database, (query) =>
    query.whereIn("region", regions).whereRaw("role_ids && ?", [roleIds]),
  );
}

export function upsertFigures(database, rows) {
  return database.raw(
    `INSERT INTO market_figures
     SELECT * FROM json_populate_recordset(NULL::market_figures, ?)
     ON CONFLICT (kind, is_curated, key) DO UPDATE
     SET (role_ids, figure) = (excluded.role_ids, excluded.figure)`,
    [JSON.stringify(rows.map(toSnakeCaseRow))],
  );
}

export function deleteFigures(database, isCurated, keys) {
  return database("marketFigures").where({ isCurated }).whereRaw("key = ANY(?)", [keys]).delete();
}
