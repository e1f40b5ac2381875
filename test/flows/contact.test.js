import {screen} from "@testing-library/react-native";
import {setStringAsync} from "expo-clipboard";
import {canOpenURL, openURL} from "expo-linking";
import {launch, tap} from "../support/app";
import {family} from "../support/records";

jest.mock("expo-linking", () => ({canOpenURL: jest.fn(), openURL: jest.fn()}));
jest.mock("expo-clipboard", () => ({setStringAsync: jest.fn(async () => true)}));

async function openPersonWith(phone) {
  canOpenURL.mockReset().mockResolvedValue(true);
  openURL.mockReset().mockResolvedValue(true);
  const data = {...family({Eva: {birthday: "03-10", phone}}), settings: {country: "CZ"}};
  await launch({tier: "pro", data});
  await tap(/^Eva/);
}

test("each action reaches the number in the form that its app needs", async () => {
  await openPersonWith("601 000 111");
  for (const action of ["Call", "SMS", "WhatsApp", "Copy number"]) await tap(action);
  expect(openURL.mock.calls.flat()).toEqual([
    "tel:601000111",
    "sms:601000111",
    "https://wa.me/420601000111",
  ]);
  expect(setStringAsync).toHaveBeenCalledWith("601 000 111");
  expect(screen.getByText("Copied")).toBeOnTheScreen();
});

test("a missing app and an incomplete number are explained", async () => {
  await openPersonWith("123");
  const expectRefusal = async (action, message) => {
    await tap(action);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await tap("OK");
  };
  await expectRefusal("WhatsApp", /needs the whole number/);
  canOpenURL.mockResolvedValue(false);
  await expectRefusal("WhatsApp", "WhatsApp isn't installed");
  expect(openURL).not.toHaveBeenCalled();
  openURL.mockRejectedValue(new Error("No activity found"));
  await expectRefusal("Call", /no app for that/);
});

test("without a number every action is disabled", async () => {
  await openPersonWith(undefined);
  for (const name of ["Call", "SMS", "WhatsApp", "Copy number"]) {
    expect(screen.getByRole("button", {name})).toBeDisabled();
  }
});
