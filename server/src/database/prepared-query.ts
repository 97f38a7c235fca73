import type { Queryable } from './database';

interface PreparedQuery<Result> {
  execute(placeholderValues: Record<string, unknown>): Promise<Result>;
}

/**
 * For a query on a frequent path: drizzle builds it and PostgreSQL parses it once per connection,
 * which otherwise costs more than running it. `name` must be unique. `build` takes its arguments
 * as `sql.placeholder(key)`, and the returned function takes their values by key.
 */
export function definePreparedQuery<Result>(
  name: string,
  build: (database: Queryable) => { prepare(name: string): PreparedQuery<Result> },
): (database: Queryable, placeholderValues: Record<string, unknown>) => Promise<Result> {
  // A prepared query is bound to a session: the pool's, or that of a transaction's connection.
  const queriesBySession = new WeakMap<object, PreparedQuery<Result>>();
  return (database, placeholderValues) => {
    const { session } = database._;
    const query = queriesBySession.get(session) ?? build(database).prepare(name);
    queriesBySession.set(session, query);
    return query.execute(placeholderValues);
  };
}
