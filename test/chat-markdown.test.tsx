import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { Markdown } from '@/components/markdown/Markdown';
import { createTheme } from '@/constants/theme';
import { fonts } from '@/constants/tokens';
import { FeedbackContext } from '@/hooks/use-feedback';
import '@/services/i18n';

function renderMarkdown(text: string) {
  render(
    <PaperProvider theme={createTheme('light')}>
      <FeedbackContext value={{ showSnackbar: jest.fn(), askConfirmation: jest.fn() }}>
        <Markdown text={text} />
      </FeedbackContext>
    </PaperProvider>,
  );
}

it('renders a Markdown image as a link', () => {
  renderMarkdown('![A chart](https://tracker.example/pixel.png)');

  expect(screen.getByRole('link', { name: 'A chart' })).toBeOnTheScreen();
});

it('puts a <br> in a table cell on a second line', () => {
  renderMarkdown('| Steps |\n| - |\n| wash<br>dry |');

  expect(screen.getByText('wash\ndry', { normalizer: (text) => text })).toBeOnTheScreen();
});

it('keeps single tildes as text', () => {
  renderMarkdown('Steep 3~5 or 6~8 minutes, ~~never~~ boil.');

  expect(screen.getByText('Steep 3~5 or 6~8 minutes, never boil.')).toBeOnTheScreen();
});

it('sets the direction of each paragraph and keeps code left to right', async () => {
  renderMarkdown('مرحبا\n\nGoodbye\n\n```\nمتغير = 1\n```');

  expect((await screen.findByText('مرحبا')).parent?.parent).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('متغير = 1')).toHaveStyle({ writingDirection: 'ltr' });
});

it('aligns a table cell as its column', () => {
  renderMarkdown('| Item | Price |\n| - | -: |\n| Tea | 3 |');

  expect(screen.getByText('3').parent?.parent).toHaveStyle({ textAlign: 'right' });
});

it.each([
  [100, 1],
  [600, 0],
])('at a width of %i, shows %i hints that a table scrolls', async (width, expectedCount) => {
  renderMarkdown('| Option | Typical price |\n| - | - |\n| Train | 60 |');

  await act(async () => fireEvent(screen.getByTestId('table-frame'), 'layout', { nativeEvent: { layout: { width } } }));

  expect(screen.queryAllByTestId('table-scroll-hint')).toHaveLength(expectedCount);
});

it.each(['***both***', '**bold *both***', '*italic **both***', '# Title *both*'])(
  'is bold and italic in %j',
  (text) => {
    renderMarkdown(text);

    expect(screen.getByText('both')).toHaveStyle({ fontFamily: fonts.boldItalic });
  },
);

it('keeps entities in inline code', () => {
  renderMarkdown('Write `&lt;a&gt; && b` here.');

  expect(screen.getByText('&lt;a&gt; && b')).toBeOnTheScreen();
});

it('shows a footnote reference as a superscript', () => {
  renderMarkdown('Tea is old[^12].');

  expect(screen.getByText('Tea is old ¹².')).toBeOnTheScreen();
});

it('shows a one-word footnote', () => {
  renderMarkdown('Tea is old[^1].\n\n[^1]: Probably');

  expect(screen.getByText('¹ Probably')).toBeOnTheScreen();
});
