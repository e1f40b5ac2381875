import {fireEvent, render, screen} from "@testing-library/react-native";
import {openURL} from "expo-linking";
import LegalLinks from "./LegalLinks";

jest.mock("expo-constants", () => ({
  expoConfig: {extra: {legalLinks: {privacy: "https://example.com/privacy"}}},
}));
jest.mock("expo-linking", () => ({openURL: jest.fn(async () => {})}));

test("only a link that the build has an address for is shown", () => {
  render(<LegalLinks />);
  expect(screen.queryByText("Terms of use")).toBeNull();
  fireEvent.press(screen.getByRole("link", {name: "Privacy policy"}));
  expect(openURL).toHaveBeenCalledWith("https://example.com/privacy");
});
