import { screen } from '@testing-library/react-native';
import { openPhotoTab } from '@/test/support/photoScreens';
import { enterText, pressControl } from '@/test/support/renderApp';
import { createTestJournal } from '@/test/support/testJournal';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
  const plant = await journal.addPlant({ startDate: '2026-08-01' });
  for (const takenAt of ['2026-08-03', '2026-08-05', '2026-08-12'])
    await journal.addPhoto(plant, { takenAt });
  await openPhotoTab(journal.adapters);
});

function listShownPhotoLabels() {
  return screen
    .getAllByRole('img', { name: /^Photo taken/ })
    .map(image => image.props['aria-label']);
}

describe('the viewer', () => {
  beforeEach(() => pressControl('Photo taken 5 Aug 2026'));

  it('opens on the pressed photo', () => {
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('shows the plant day', () => {
    expect(screen.getByText('Day 4')).toBeOnTheScreen();
  });

  it.each([
    ['Previous photo', 'Photo taken 3 Aug 2026'],
    ['Next photo', 'Photo taken 12 Aug 2026'],
  ])('changes the photo with %p', async (buttonName, expectedLabel) => {
    await pressControl(buttonName);

    expect(listShownPhotoLabels()).toEqual([expectedLabel]);
  });

  it('disables Next on the last photo', async () => {
    await pressControl('Next photo');

    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  it('shares the shown photo', async () => {
    await pressControl('Share photo');

    const { photos } = await journal.readRecords();
    expect(journal.adapters.sharing.sharedFiles).toMatchObject([
      { name: photos[1].fileName },
    ]);
  });

  it('explains why a missing file cannot be shared', async () => {
    journal.adapters.fileSystem.files.clear();

    await pressControl('Share photo');

    expect(
      screen.getByText('Its file is missing from this phone.')
    ).toBeOnTheScreen();
  });

  describe('with a typed caption', () => {
    beforeEach(async () => {
      await pressControl('Edit caption');
      await enterText('Caption', 'First flower');
    });

    it('shows the caption after a save', async () => {
      await pressControl('Save caption');

      expect(screen.getByText('First flower')).toBeOnTheScreen();
    });

    it('asks before discarding it', async () => {
      await pressControl('Close');

      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    it('keeps the text after a failed save', async () => {
      jest
        .spyOn(journal.adapters.connection, 'runStatement')
        .mockRejectedValue(new Error('database is locked'));

      await pressControl('Save caption');

      expect(screen.getByLabelText('Caption')).toHaveDisplayValue(
        'First flower'
      );
    });
  });

  describe('after a date change', () => {
    beforeEach(async () => {
      await pressControl('Change date');
      await pressControl('Yesterday');
    });

    it('stays on the changed photo', () => {
      expect(listShownPhotoLabels()).toEqual(['Photo taken 14 Aug 2026']);
    });

    it('shows its new position', () => {
      expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    });

    it('restores the date on Undo', async () => {
      await pressControl('Undo');

      expect(listShownPhotoLabels()).toEqual(['Photo taken 5 Aug 2026']);
    });
  });

  describe('after Delete photo', () => {
    beforeEach(() => pressControl('Delete photo'));

    it('keeps the photo on Cancel', async () => {
      await pressControl('Cancel');

      expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    });

    it('shows the next photo on Delete', async () => {
      await pressControl('Delete');

      expect(listShownPhotoLabels()).toEqual(['Photo taken 12 Aug 2026']);
    });
  });

  it('returns to the timeline when no photo remains', async () => {
    for (let deletedCount = 0; deletedCount < 3; deletedCount += 1) {
      await pressControl('Delete photo');
      await pressControl('Delete');
    }

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  beforeEach(() => pressControl('Compare'));

  it('starts with the first photo beside the latest', () => {
    expect(listShownPhotoLabels()).toEqual([
      'Photo taken 3 Aug 2026',
      'Photo taken 12 Aug 2026',
    ]);
  });

  it('shows the days between the photos', () => {
    expect(screen.getByText('9 days apart')).toBeOnTheScreen();
  });

  it.each([
    ['Next left photo', '7 days apart'],
    ['Previous right photo', '2 days apart'],
  ])('changes one side with %p', async (buttonName, expectedText) => {
    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the selection in the stacked layout', async () => {
    await pressControl('Next left photo');
    await pressControl('Stacked', 'radio');

    expect(listShownPhotoLabels()).toEqual([
      'Photo taken 5 Aug 2026',
      'Photo taken 12 Aug 2026',
    ]);
  });
});
