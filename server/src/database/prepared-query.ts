import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';

interface QueryBuilder<Result> {
  prepare(name: string): { execute(placeholderValues: Record<string, unknown>): Promise<Result> };
}

type PreparedQuery<Result> = (
  database: Queryable,
  placeholderValues: Record<string, unknown>,
) => Promise<Result>;

/**
 * For a query on a frequent path: drizzle builds it and PostgreSQL parses it once per connection,
 * which otherwise costs more than running it. `name` must be unique. `build` takes its arguments
 * as `sql.placeholder(key)`, and the returned function takes their values by key.
 */
export function definePreparedQuery<Result>(
  name: string,
  build: (database: Queryable) => QueryBuilder<Result>,
): PreparedQuery<Result> {
  // A prepared query is bound to a session: the pool's, or that of a transaction's connection.
  const queriesBySession = new WeakMap<object, ReturnType<QueryBuilder<Result>['prepare']>>();
  return (database, placeholderValues) => {
    const { session } = database._;
    const query = queriesBySession.get(session) ?? build(database).prepare(name);
    queriesBySession.set(session, query);
    return query.execute(placeholderValues);
  };
}

/** Like `definePreparedQuery`, for a `statement` in plain SQL whose result is not needed. */
export function definePreparedStatement(name: string, statement: SQL): PreparedQuery<unknown> {
  const query = new PgDialect({ casing: 'snake_case' }).sqlToQuery(statement);
  return definePreparedQuery(name, database => ({
    prepare: () => database._.session.prepareQuery(query, undefined, name, false),
  }));
}

/**
 * Like `definePreparedQuery`, for an update of the row of `table` with the placeholder `id`. Each
 * combination of changed columns is prepared separately, with its `assignments`.
 */
export function definePreparedUpdate<Table extends PgTable, Result>(
  name: string,
  table: Table,
  build: (database: Queryable, assignments: Record<string, SQL>) => QueryBuilder<Result>,
): (database: Queryable, id: string, values: Partial<Table['$inferSelect']>) => Promise<Result> {
  const columns = Object.entries(getTableColumns(table));
  const queriesByKeys = new Map<string, PreparedQuery<Result>>();

  function getQuery(keys: string[]): PreparedQuery<Result> {
    const query =
      queriesByKeys.get(keys.join()) ??
      definePreparedQuery(`${name}_${queriesByKeys.size}`, database =>
        build(database, Object.fromEntries(keys.map(key => [key, sql`${sql.placeholder(key)}`]))),
      );
    queriesByKeys.set(keys.join(), query);
    return query;
  }

  return (database, id, values) => {
    // A column's own placeholder would encode null too, which for jsonb is not SQL's NULL.
    const driverValues = Object.fromEntries(
      columns
        .filter(([key]) => values[key] !== undefined)
        .map(([key, column]) => [
          key,
          values[key] === null ? null : column.mapToDriverValue(values[key]),
        ]),
    );
    return getQuery(Object.keys(driverValues))(database, { ...driverValues, id });
  };
}
