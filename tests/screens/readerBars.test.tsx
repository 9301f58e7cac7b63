import { fireEvent, screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { getButton } from '@/tests/support/queries';
import { emitScroll, layOutChapter, renderReader } from '@/tests/support/reader';

async function renderScrolledChapter(options?: Parameters<typeof renderReader>[0]) {
  await renderReader({ chapter: 1, ...options });
  await layOutChapter();
  await emitScroll(900);
}

test('omit Save while the first chapter loads', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /chapters/{chapter_id}', () => new Promise(() => {}));

  await renderReader({ api });

  expect(getButton('Share case')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('offer Save when the first chapter fails to load', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /chapters/{chapter_id}', () => throwApiError(404, 'case_not_found'));

  await renderReader({ api });

  expect(getButton('Save')).toBeOnTheScreen();
});

test('hide on a forward scroll', async () => {
  await renderScrolledChapter();

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Next chapter' })).toBeNull();
});

test('reappear on a tap', async () => {
  await renderScrolledChapter();

  fireEvent.press(screen.getByText('The first paragraph of chapter 2.'));

  expect(getButton('Next chapter')).toBeOnTheScreen();
});

test('reappear at the end of the chapter', async () => {
  await renderScrolledChapter();

  await emitScroll(4200);

  expect(getButton('Next chapter')).toBeOnTheScreen();
});

test('stay while a screen reader is on', async () => {
  await renderScrolledChapter({ services: { screenReader: createFixedScreenReader(true) } });

  expect(getButton('Next chapter')).toBeOnTheScreen();
});
