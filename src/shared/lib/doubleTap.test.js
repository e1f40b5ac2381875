import {ignoringDoubleTap} from "./doubleTap";

let start = 0;
const touch = (after, pageX = 100) => ({nativeEvent: {pageX, pageY: 50, timestamp: start + after}});

/** How many of the `[event, repeatable]` presses reach their handler. */
function countOf(...presses) {
  const onPress = jest.fn();
  for (const [event, repeatable] of presses) ignoringDoubleTap(onPress, repeatable)(event);
  return onPress.mock.calls.length;
}

beforeEach(() => {
  start += 10000;
});

test("a phone's second touch is dropped when it is both soon and near", () => {
  expect(countOf([touch(0)], [touch(170, 120)])).toBe(1);
});

test("a later touch counts, however many were dropped before it", () => {
  expect(countOf([touch(0)], [touch(200)], [touch(390)], [touch(450)])).toBe(2);
});

test("a neighbouring control takes a quick touch", () => {
  expect(countOf([touch(0)], [touch(100, 144)])).toBe(2);
});

test("a stepper takes every touch", () => {
  expect(countOf([touch(0), true], [touch(100), true], [touch(200), true])).toBe(3);
});

test("a stepper that the first touch revealed does not", () => {
  expect(countOf([touch(0)], [touch(100), true])).toBe(1);
});

test("TalkBack's clicks, which have no place, all count", () => {
  expect(countOf([touch(0)], [{nativeEvent: {}}], [{nativeEvent: {}}])).toBe(3);
});
