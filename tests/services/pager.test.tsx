import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import Pager from '@/services/pager';
import type { PagerProps } from '@/types/pager';

const onIndexChange = jest.fn();

function createPager(props: Partial<PagerProps>) {
  return (
    <Pager
      index={4}
      pageCount={10}
      direction="ltr"
      renderPage={(index) => <Text>Page {index}</Text>}
      onIndexChange={onIndexChange}
      {...props}
    />
  );
}

function renderPager(props: Partial<PagerProps> = {}) {
  render(createPager(props));
  const pagerView = screen.UNSAFE_getByType(PagerView);
  return {
    pagerView,
    setPage: jest.spyOn(pagerView.instance, 'setPage').mockImplementation(),
    setPageWithoutAnimation: jest
      .spyOn(pagerView.instance, 'setPageWithoutAnimation')
      .mockImplementation(),
    emitPageSelected: (position: number) =>
      fireEvent(pagerView, 'pageSelected', { nativeEvent: { position } }),
  };
}

function getPageTexts(options?: { includeHiddenElements: boolean }) {
  return screen.getAllByText(/Page/, options).map((text) => text.props.children.join(''));
}

test.each(['ltr', 'rtl'] as const)('lays the native pages out %s', (direction) => {
  const { pagerView } = renderPager({ direction });

  expect(pagerView.props.layoutDirection).toBe(direction);
});

test('opens at its index', () => {
  const { pagerView } = renderPager();

  expect(pagerView.props.initialPage).toBe(4);
});

test('mounts only the current page and its neighbors', () => {
  renderPager();

  expect(getPageTexts({ includeHiddenElements: true })).toEqual(['Page 3', 'Page 4', 'Page 5']);
});

test('hides the neighbors from a screen reader', () => {
  renderPager();

  expect(getPageTexts()).toEqual(['Page 4']);
});

test('reports a swipe', () => {
  const { emitPageSelected } = renderPager();

  emitPageSelected(5);

  expect(onIndexChange.mock.calls).toEqual([[5]]);
});

test('sends no command for the page that a swipe selected', () => {
  const { emitPageSelected, setPage } = renderPager();
  emitPageSelected(5);

  screen.rerender(createPager({ index: 5 }));

  expect(setPage).not.toHaveBeenCalled();
});

test('animates to an adjacent page', () => {
  const { setPage } = renderPager();

  screen.rerender(createPager({ index: 5 }));

  expect(setPage.mock.calls).toEqual([[5]]);
});

test('jumps to a distant page', () => {
  const { setPageWithoutAnimation } = renderPager();

  screen.rerender(createPager({ index: 9 }));

  expect(setPageWithoutAnimation.mock.calls).toEqual([[9]]);
});

test('does not report a change of its index as a swipe', () => {
  const { emitPageSelected } = renderPager();
  screen.rerender(createPager({ index: 5 }));

  emitPageSelected(5);

  expect(onIndexChange).not.toHaveBeenCalled();
});
