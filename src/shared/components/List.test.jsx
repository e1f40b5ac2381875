import {act, render, screen} from "@testing-library/react-native";
import {Text} from "react-native";
import List from "./List";
import RowList from "./RowList";

const names = (count) => Array.from({length: count}, (_, index) => `Person ${index + 1}`);
const listOf = (Component, count) => (
  <Component
    data={names(count)}
    getItemType={() => "row"}
    renderItem={({item}) => <Text>{item}</Text>}
  />
);
const shownNames = () => screen.queryAllByText(/^Person/).map(({props}) => props.children);

beforeEach(() => jest.useFakeTimers());

test("a row's size that arrives after a search has removed the row is ignored", () => {
  render(listOf(List, 5));
  let cell = screen.getByText("Person 5");
  while (!cell.props.onLayout) cell = cell.parent;
  const {onLayout} = cell.props;
  screen.rerender(listOf(List, 1));
  act(() => onLayout({nativeEvent: {layout: {width: 390, height: 60}}}));
  expect(shownNames()).toEqual(["Person 1"]);
});

test("blocks show each row once and in order, as the list grows and shrinks", () => {
  render(listOf(RowList, 20));
  for (const count of [20, 8, 9, 0, 1, 17]) {
    screen.rerender(listOf(RowList, count));
    expect(shownNames()).toEqual(names(count));
  }
});
