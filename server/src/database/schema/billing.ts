import type { ProductId, StorePlatform } from '@sayline/contracts';
import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** One row per store subscription. */
export const purchases = pgTable(
  'purchases',
  {
    platform: text().$type<StorePlatform>().notNull(),
    /** The original transaction id on iOS, the purchase token on Android. */
    transactionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: text().$type<ProductId>().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.platform, table.transactionId] }),
    index().on(table.userId),
  ],
);
