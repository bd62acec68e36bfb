import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedList } from '../../../src/components/ui/PagedList';

const REQUEST_ERROR = new Error('request failed');
const ITEMS = [{ id: '1', name: 'Daniel Kim' }];

function renderList(query, items = []) {
  render(
    <PagedList
      query={query}
      items={items}
      renderItem={({ item }) => <Text>{item.name}</Text>}
      empty={<Text>No orders yet</Text>}
    />,
  );
}

test('shows a skeleton during the first fetch', async () => {
  renderList({ fetchStatus: 'fetching' });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty view when the data has no rows', async () => {
  renderList({ data: {} });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('shows "No connection" for a paused query without data', async () => {
  renderList({ fetchStatus: 'paused' });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('keeps cached rows after a failed refetch', async () => {
  renderList({ data: {}, error: REQUEST_ERROR }, ITEMS);

  expect(await screen.findByText('Daniel Kim')).toBeOnTheScreen();
});

test('refetches on Retry after a failed first fetch', async () => {
  const refetch = jest.fn();
  renderList({ error: REQUEST_ERROR, refetch });

  fireEvent.press(await screen.findByText('Retry'));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('fetches the next page on Retry after that page failed', async () => {
  const fetchNextPage = jest.fn();
  renderList({ data: {}, isFetchNextPageError: true, fetchNextPage }, ITEMS);

  fireEvent.press(await screen.findByText('Retry'));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
