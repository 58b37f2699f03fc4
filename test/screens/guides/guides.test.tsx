import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

function setFontScale(fontScale) {
  act(() =>
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })
  );
}

async function openArticle(title) {
  await enterText('Search guides', title);
  await pressControl(new RegExp(`^${title}, `));
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

beforeEach(async () => {
  setFontScale(1);
  const journal = await createTestJournal();
  await renderApp(journal.adapters);
  await pressControl('Guides', 'tab');
});

describe('the Guides tab', () => {
  it.each([
    [/^Germination, /, 'Potting up'],
    [/^Feeding, /, 'Overwintering'],
    [/^Pests, /, 'Edema'],
    [/^Scoville, /, 'Why ranges vary'],
  ])('leads through the group %s to %s', async (groupName, title) => {
    await pressControl(groupName);
    await pressControl(new RegExp(`^${title}, `));

    expect(getHeading(title)).toBeOnTheScreen();
  });

  it.each([
    ['Why won’t my seeds sprout?', 'Warmth and waiting'],
    ['Why are the leaves yellow?', 'Nutrient deficiencies'],
    ['Why are flowers falling?', 'Flower drop'],
    ['When will the pods ripen?', 'Waiting for ripe pods'],
  ])('opens the answer to "%s"', async (question, title) => {
    await pressControl(question);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  it('counts the matches of a search', async () => {
    await enterText('Search guides', 'weevil');

    expect(screen.getByText('2 matches')).toBeOnTheScreen();
  });

  it('offers the groups again when nothing matches', async () => {
    await enterText('Search guides', 'zucchini');
    await pressControl('Show all guides');

    expect(
      screen.getByRole('button', { name: /^Germination, / })
    ).toBeOnTheScreen();
  });
});

describe('an article', () => {
  it('shows its key facts', async () => {
    await openArticle('Aphids');

    expect(
      screen.getByLabelText('First step: Hose them off')
    ).toBeOnTheScreen();
  });

  it('describes its drawing to screen readers', async () => {
    await openArticle('Leaf miners');

    expect(
      screen.getByLabelText(
        'A leaf with pale, winding lines that widen along their length'
      )
    ).toBeOnTheScreen();
  });

  it('opens a linked article', async () => {
    await openArticle('Aphids');
    await pressControl('whitefly', 'link');

    expect(getHeading('Whitefly')).toBeOnTheScreen();
  });

  it('is shown again after Back from a linked article', async () => {
    await openArticle('Aphids');
    await pressControl('whitefly', 'link');
    await pressControl('Back');

    expect(getHeading('Aphids')).toBeOnTheScreen();
  });

  it('opens once for a double tap', async () => {
    const question = screen.getByRole('button', {
      name: 'Why are flowers falling?',
    });
    act(() => {
      fireEvent.press(question);
      fireEvent.press(question);
    });
    await pressControl('Back');

    expect(getHeading('Quick answers')).toBeOnTheScreen();
  });

  it('opens a linked cultivar', async () => {
    await openArticle('Mosaic viruses');
    await pressControl('Fish Pepper', 'link');

    expect(getHeading('Fish Pepper')).toBeOnTheScreen();
  });

  it('opens a related article', async () => {
    await openArticle('Aphids');
    await pressControl('Overwintering, Feeding');

    expect(getHeading('Overwintering')).toBeOnTheScreen();
  });

  it('titles a table column once at the default text size', async () => {
    await openArticle('Potting up');

    expect(screen.getAllByText('Pot size')).toHaveLength(1);
  });

  it('repeats a column title in each table row at 200% text size', async () => {
    await openArticle('Potting up');
    setFontScale(2);

    expect(screen.getAllByText('Pot size')).toHaveLength(3);
  });
});
