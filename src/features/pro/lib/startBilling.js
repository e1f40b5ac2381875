export const startBilling = () => () => {};
