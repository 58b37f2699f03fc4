import { screen } from '@testing-library/react-native';
import { createFilledJournal } from '@/test/support/backups';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

let adapters;

beforeEach(async () => {
  ({ adapters } = await createFilledJournal());
});

async function startBackup() {
  await renderApp(adapters);
  await pressControl('Settings', 'tab');
  await pressControl('Create backup');
}

describe('Create backup', () => {
  it('counts a backup that was saved to a folder', async () => {
    await startBackup();

    await pressControl('Save to a folder');

    expect(screen.getByText('Last backup today')).toBeVisible();
  });

  it('counts a shared backup that the grower confirms', async () => {
    await startBackup();

    await pressControl('Share');
    await pressControl('Yes, saved');

    expect(screen.getByText('Last backup today')).toBeVisible();
  });

  it('does not count a dismissed share sheet', async () => {
    await startBackup();

    await pressControl('Share');
    await pressControl('Not yet');
    await pressControl('Close');

    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it('suggests a folder when sharing is unavailable', async () => {
    adapters.sharing.isEnabled = false;
    await startBackup();

    await pressControl('Share');

    expect(
      screen.getByText('Save the backup to a folder instead.')
    ).toBeVisible();
  });

  it('says that a photo was left out', async () => {
    const { fileSystem } = adapters;
    await fileSystem.deleteFile(fileSystem.listFileUris('file:')[0]);

    await startBackup();

    expect(screen.getByText(/^1 photo was left out/)).toBeVisible();
  });

  it('offers no file after Cancel', async () => {
    adapters.fileSystem.readBase64 = () =>
      new Promise(resolve => setTimeout(resolve, 5000, '/9j/2Q=='));
    await startBackup();

    await pressControl('Cancel');
    await advanceTime(10_000);

    expect(screen.queryByText('Backup ready')).toBeNull();
  });
});

describe('the reminder for a 30-day-old journal', () => {
  beforeEach(async () => {
    adapters.clock.now = new Date(2026, 8, 14, 12);
    await renderApp(adapters);
  });

  it('opens Settings', async () => {
    await pressControl('Back up your journal, No backup yet');

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeVisible();
  });

  it('stays dismissed after a relaunch', async () => {
    await pressControl('Dismiss backup reminder');
    screen.unmount();

    await renderApp(adapters);

    expect(screen.queryByText('Back up your journal')).toBeNull();
  });
});
