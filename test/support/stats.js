import {fireEvent, screen} from "@testing-library/react-native";

/** Stats draws its later sections as the end of the content comes into view. */
export function scrollStatsToEnd() {
  const sections = screen.getByTestId("stats-sections");
  fireEvent(sections, "contentSizeChange", 390, 400);
  for (let step = 0; step < 6; step++) {
    fireEvent.scroll(sections, {nativeEvent: {contentOffset: {y: 400}}});
  }
}
