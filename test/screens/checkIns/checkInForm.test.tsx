import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  openPlant,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;
let plant;

beforeEach(async () => {
  journal = await createTestJournal();
  plant = await journal.addPlant({ startDate: '2026-08-05' });
});

async function readCheckIns() {
  return (await journal.readRecords()).checkIns;
}

async function openForm(controlName) {
  await renderApp(journal.adapters);
  await openPlant();
  await pressControl(controlName);
}

describe('a first check-in', () => {
  beforeEach(() => openForm('Check in'));

  it('stores every entered field', async () => {
    await pressControl('Watered', 'switch');
    await enterText('Water amount', '250,5');
    await pressControl('Fed', 'switch');
    await enterText('Feed name', 'Tomato feed');
    await enterText('Feed strength', 'Half');
    await enterText('Flowers open', '12');
    await enterText('Fruit set', '0');
    await pressControl('Aphids', 'checkbox');
    await enterText('Pest notes', 'Under the leaves');
    await enterText('Notes', 'Πιπεριά Ñora 🌶');
    await pressControl('Save check-in');

    expect(await readCheckIns()).toMatchObject([
      {
        date: '2026-08-15',
        watered: true,
        waterMl: 250.5,
        fed: true,
        feedName: 'Tomato feed',
        feedStrength: 'Half',
        flowersOpen: 12,
        fruitSetCount: 0,
        ripeningCount: null,
        pestTags: ['aphids'],
        pestNotes: 'Under the leaves',
        notes: 'Πιπεριά Ñora 🌶',
      },
    ]);
  });

  it('stores one record when Save is pressed twice', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save check-in' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(await readCheckIns()).toHaveLength(1);
  });

  it('clears the error of an amount that its switch hides', async () => {
    await pressControl('Watered', 'switch');
    await enterText('Water amount', 'lots');
    await pressControl('Save check-in');
    expect(screen.getByText('Enter a number, in ml')).toBeOnTheScreen();

    await pressControl('Watered', 'switch');

    expect(screen.queryByText('Enter a number, in ml')).toBeNull();
  });

  it.each([
    ['Increase', '', '1'],
    ['Increase', '12', '13'],
    ['Decrease', '', '0'],
    ['Decrease', '1', '0'],
    ['Decrease', '0', ''],
  ])('%s steps a count from "%s" to "%s"', async (step, text, expectedText) => {
    await enterText('Fruit set', text);
    await pressControl(`${step} Fruit set`);

    expect(screen.getByLabelText('Fruit set')).toHaveDisplayValue(expectedText);
  });

  it('shows all 17 pests after More', async () => {
    await pressControl('More');

    expect(screen.getAllByRole('checkbox')).toHaveLength(17);
  });

  it('keeps the typed text during a visit to the pest guide', async () => {
    await enterText('Pest notes', 'Fine webs');
    await pressControl('Pest guide');
    expect(screen.getByText('Leaf miners')).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByLabelText('Pest notes')).toHaveDisplayValue('Fine webs');
  });

  it('dates a stage change as the check-in', async () => {
    await pressControl(/^Date: /);
    await pressControl('Yesterday');
    await pressControl(/^Change stage, /);
    await pressControl(/^Flowering/, 'radio');
    await pressControl('Save check-in');

    expect((await journal.readRecords()).stageChanges[1]).toMatchObject({
      from: 'seedling',
      to: 'flowering',
      date: '2026-08-14',
    });
  });

  it('leaves the stage unchanged after the change is cleared', async () => {
    await pressControl(/^Change stage, /);
    await pressControl(/^Flowering/, 'radio');
    await pressControl('Clear stage change');
    await pressControl('Save check-in');

    expect(await journal.readRecords()).toMatchObject({
      plants: [{ stage: 'seedling' }],
      checkIns: [{ date: '2026-08-15' }],
    });
  });

  it('asks before discarding typed text', async () => {
    await enterText('Notes', 'Leggy');
    await pressControl('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a second check-in in one week', () => {
  beforeEach(async () => {
    await journal.addCheckIn(plant, {
      date: '2026-08-12',
      waterMl: 500,
      fed: true,
      feedName: 'Seaweed',
      feedStrength: 'Full',
      flowersOpen: 4,
      pestTags: ['thrips'],
      notes: 'Potted up',
    });
    await openForm('Check in');
  });

  it('starts blank', () => {
    expect(screen.getByRole('switch', { name: 'Watered' })).not.toBeChecked();
  });

  it('shows an inline note', () => {
    expect(
      screen.getByText(
        'Week 2 already has a check-in, on 12 Aug. You can still save this one.'
      )
    ).toBeOnTheScreen();
  });

  it('hides the note for a date in another week', async () => {
    await pressControl(/^Date: /);
    await pressControl('11 Aug 2026');

    expect(screen.queryByText(/already has a check-in/)).toBeNull();
  });

  it('repeats only the care of the last check-in', async () => {
    await pressControl('Repeat last care');
    await pressControl('Save check-in');

    expect((await readCheckIns())[1]).toMatchObject({
      date: '2026-08-15',
      watered: true,
      waterMl: 500,
      fed: true,
      feedName: 'Seaweed',
      feedStrength: 'Full',
      flowersOpen: null,
      pestTags: [],
      notes: '',
    });
  });

  it('suggests an earlier feed name', async () => {
    await pressControl('Fed', 'switch');
    await pressControl('Seaweed');

    expect(screen.getByLabelText('Feed name')).toHaveDisplayValue('Seaweed');
  });
});

describe('an existing check-in', () => {
  let checkIn;

  beforeEach(async () => {
    checkIn = await journal.addCheckIn(plant, {
      date: '2026-08-10',
      waterMl: 1.234,
      fruitSetCount: 0,
      pestTags: ['edema', 'vine-weevil'],
    });
    await openForm(/^Week 1, /);
  });

  it('keeps the other fields when the notes are edited', async () => {
    await enterText('Notes', 'Staked');
    await pressControl('Save check-in');

    expect(await readCheckIns()).toEqual([{ ...checkIn, notes: 'Staked' }]);
  });

  it('does not count itself for the same-week note', () => {
    expect(screen.queryByText(/already has a check-in/)).toBeNull();
  });

  it.each(['Edema', 'vine-weevil'])('shows its uncommon tag %s', name => {
    expect(screen.getByRole('checkbox', { name })).toBeChecked();
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete check-in');
    await pressControl('Delete');

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });
});
