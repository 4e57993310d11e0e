import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { Prerenderer } from './Prerenderer';

const TABLE = { layout: 'table' };
const CHART = { layout: 'chart' };
const SECOND_CHART = { layout: 'chart' };

let renderedItems;

const Item = memo(({ item }) => {
  renderedItems.push(item);
  return null;
});

const createElement = (currentItem, upcomingItem) => (
  <Prerenderer
    currentItem={currentItem}
    upcomingItem={upcomingItem}
    getLayoutKey={item => item.layout}
    renderItem={item => <Item item={item} />}
  />
);

beforeEach(() => {
  renderedItems = [];
});

test('an upcoming item with another layout needs no render when it becomes current', () => {
  render(createElement(TABLE, CHART));
  renderedItems = [];

  screen.rerender(createElement(CHART, undefined));

  expect(renderedItems).toEqual([]);
});

test('an upcoming item with the same layout is not rendered ahead', () => {
  render(createElement(CHART, SECOND_CHART));

  expect(renderedItems).toHaveLength(1);
});
