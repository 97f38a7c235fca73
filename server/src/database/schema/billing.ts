import type { ProductId, StorePlatform } from '@sayline/contracts';
import { index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** One row per store subscription. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    platform: text().$type<StorePlatform>().notNull(),
    /** The environment and original transaction id on iOS, the purchase token on Android. */
    subscriptionId: text().notNull(),
    replacedSubscriptionId: text(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: text().$type<ProductId>().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** When the store was asked for this state. */
    checkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    unique('purchases_platform_subscription_id_unique').on(table.platform, table.subscriptionId),
    index().on(table.replacedSubscriptionId),
    index().on(table.userId),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;
