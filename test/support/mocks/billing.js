jest.mock("expo-iap", () => require("../fakeBilling").expoIap);

beforeEach(() => require("../fakeBilling").resetShop());
