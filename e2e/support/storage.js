/** The storage entries of an app that holds `data`. */
export function storageOf({settings, ...collections} = {}, tier = "free") {
  const lists = {...collections, settings: [{locale: "en-GB", country: "GB", ...settings}]};
  const pages = Object.entries(lists).map(([name, items], at) => [
    `records/page/${name}/${at + 1}`,
    items,
  ]);
  const entitlement =
    tier === "pro" ? {tier, productId: "pro_lifetime", lifetime: true} : undefined;
  return [
    ...pages,
    ["records/index", {formatVersion: 1, pages: pages.map(([key]) => key), damaged: []}],
    ["device", {onboarded: true, permissionAsked: true, entitlement}],
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}
