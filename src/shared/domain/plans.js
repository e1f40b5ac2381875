/** The ways to buy Pro, by the product ids that both stores must carry. */
export const PLAN_BY_PRODUCT = {
  pro_monthly: "monthly",
  pro_yearly: "yearly",
  pro_lifetime: "lifetime",
};

export const PRODUCT_IDS = Object.keys(PLAN_BY_PRODUCT);

export const isLifetime = (productId) => PLAN_BY_PRODUCT[productId] === "lifetime";

/** `expiry` is in milliseconds, where the store gives one. */
export const proEntitlement = (productId, expiry) => ({
  tier: "pro",
  productId,
  expiresAt: expiry ? new Date(expiry).toISOString() : null,
  lifetime: isLifetime(productId),
});
