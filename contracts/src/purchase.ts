import { z } from 'zod';

export const planSchema = z.enum(['free', 'solo', 'teams']);
export type Plan = z.infer<typeof planSchema>;
export type PaidPlan = Exclude<Plan, 'free'>;

export const billingPeriodSchema = z.enum(['month', 'year']);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

export const storePlatformSchema = z.enum(['ios', 'android']);
export type StorePlatform = z.infer<typeof storePlatformSchema>;

/** The subscription products, under the same identifiers in both stores. */
export const PRODUCTS = {
  'sayline.solo.monthly': { plan: 'solo', period: 'month' },
  'sayline.solo.yearly': { plan: 'solo', period: 'year' },
  'sayline.teams.monthly': { plan: 'teams', period: 'month' },
  'sayline.teams.yearly': { plan: 'teams', period: 'year' },
} as const satisfies Record<string, { plan: PaidPlan; period: BillingPeriod }>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];
export const productIdSchema = z.enum(PRODUCT_IDS);
