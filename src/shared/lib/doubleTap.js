// The second half of a double tap would land on whatever the first half revealed: a dialog's
// button, the next row of a list, the screen behind a sheet. So it is dropped, for the whole app.
const WINDOW_MS = 400;
// Less than the distance between the middles of two neighbouring controls.
const RADIUS = 32;

let previous = null;

/** Null for a key or a screen reader, which have no place on the screen. */
function touchOf(event) {
  const {pageX, pageY, detail, timestamp, timeStamp} = event?.nativeEvent ?? {};
  if (pageX === undefined || detail === 0) return null;
  // The time of the touch itself: drawing what the first one revealed can delay the second's handler.
  return {x: pageX, y: pageY, time: timestamp ?? timeStamp};
}

const isDoubleTap = (first, second) =>
  second.time - first.time < WINDOW_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < RADIUS &&
  !(first.repeatable && second.repeatable);

/** Wraps a press handler. With `repeatable`, as for a stepper, every tap of a quick run counts. */
export const ignoringDoubleTap =
  (onPress, repeatable = false) =>
  (event) => {
    const touch = touchOf(event);
    if (touch) {
      const tap = {...touch, repeatable};
      if (previous && isDoubleTap(previous, tap)) return;
      previous = tap;
    }
    onPress?.(event);
  };
