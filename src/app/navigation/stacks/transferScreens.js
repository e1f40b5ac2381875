export const TRANSFER_SCREENS = {
  Transfer: () => require("../../../features/transfer/screens/TransferScreen"),
};
