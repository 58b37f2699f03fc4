import { screen, userEvent } from '@testing-library/react-native';
import {
  enterText,
  getTab,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

async function readCheckIns() {
  return (await journal.readRecords()).checkIns;
}

describe('a plant with last care', () => {
  let lastCheckIn;

  beforeEach(async () => {
    lastCheckIn = await journal.addCheckIn(await journal.addPlant(), {
      date: '2026-08-08',
      waterMl: 1500,
      fruitSetCount: 34,
      pestTags: ['aphids'],
      notes: 'Staked',
    });
    await renderApp(journal.adapters);
  });

  it('is checked in with 2 taps', async () => {
    const pressSpy = jest.spyOn(userEvent, 'press').mockClear();

    await pressControl('Check in Big Red');
    await pressControl('Save check-in');

    expect(pressSpy).toHaveBeenCalledTimes(2);
    expect((await readCheckIns())[1]).toMatchObject({
      date: '2026-08-15',
      watered: true,
      waterMl: 1500,
      fed: false,
      fruitSetCount: null,
      pestTags: [],
      notes: '',
    });
  });

  describe('in the open sheet', () => {
    beforeEach(() => pressControl('Check in Big Red'));

    it('shows the last care with its date', () => {
      expect(screen.getByText('Last care: Sat 8 Aug')).toBeOnTheScreen();
      expect(screen.getByLabelText('Water amount')).toHaveDisplayValue('1500');
    });

    it('loses only the new check-in on Undo', async () => {
      await pressControl('Save check-in');
      await pressControl('Undo');

      expect(await readCheckIns()).toEqual([lastCheckIn]);
    });

    it('closes without a confirmation when nothing changed', async () => {
      await pressControl('Close');

      expect(screen.getByRole('heading', { name: 'Plants' })).toBeOnTheScreen();
    });

    it('keeps an edit when the discard is declined', async () => {
      await enterText('Water amount', '750');
      await pressControl('Close');
      await pressControl('Keep editing');

      expect(screen.getByLabelText('Water amount')).toHaveDisplayValue('750');
    });

    it('carries an edit over to the full form', async () => {
      await enterText('Water amount', '750');
      await pressControl(/^Full check-in/);

      expect(screen.getByText('Big Red · Week 24')).toBeOnTheScreen();
      expect(screen.getByLabelText('Water amount')).toHaveDisplayValue('750');
    });

    it('asks before the full form discards a carried edit', async () => {
      await enterText('Water amount', '750');
      await pressControl(/^Full check-in/);
      await pressControl('Cancel');

      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    it('leaves an unedited full form without a confirmation', async () => {
      await pressControl(/^Full check-in/);
      await pressControl('Cancel');

      expect(screen.getByRole('heading', { name: 'Plants' })).toBeOnTheScreen();
    });

    it('ends on the Check-ins tab after the full form saves', async () => {
      await pressControl(/^Full check-in/);
      await pressControl('Save check-in');

      expect(getTab('Check-ins 2')).toBeSelected();
    });
  });
});

it('points out a plant with nothing to repeat', async () => {
  await journal.addPlant();
  await renderApp(journal.adapters);
  await pressControl('Check in Big Red');

  expect(
    screen.getByText(
      'Big Red has no care to repeat. Switch on what you did today.'
    )
  ).toBeOnTheScreen();
});

it('disables Save for a plant that starts tomorrow', async () => {
  await journal.addPlant({ startDate: '2026-08-16' });
  await renderApp(journal.adapters);
  await pressControl('Check in Big Red');

  expect(screen.getByText(/^Big Red starts on 16 Aug/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save check-in' })).toBeDisabled();
});
