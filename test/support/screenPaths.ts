import { screen } from '@testing-library/react-native';
import { buildJournal } from '@/dev/journal/buildJournal';
import { replaceJournalRecords } from '@/services/journal.service';
import { pressElement, renderApp } from './renderApp';
import { createTestJournal } from './testJournal';

const PLANT_CARD = /, Day \d/;

/** Each screen's name, and the labels to press to reach it from launch. */
export const SCREEN_PATHS = [
  ['Plants', []],
  ['Plant form', ['Add plant']],
  ['Plant detail', [PLANT_CARD]],
  ['Check-in form', [PLANT_CARD, 'Check in', 'Repeat last care']],
  ['Harvest form', [PLANT_CARD, /^Harvests/, /^Harvest \d/]],
  ['Photo timeline', [PLANT_CARD, /^Photos/]],
  ['Photo viewer', [PLANT_CARD, /^Photos/, /^Photo taken/]],
  ['Compare', [PLANT_CARD, /^Photos/, 'Compare']],
  ['Check in all', ['Check in all']],
  ['Season report', ['Season report']],
  ['Library', ['Library']],
  ['Cultivar detail', ['Library', /^California Wonder, /]],
  ['Guides', ['Guides']],
  ['Pest guides', ['Guides', /^Pests, /]],
  ['Guide article', ['Guides', /^Pests, /, /^Aphids/]],
  ['Settings', ['Settings']],
  ['About', ['Settings', /^About Ristra/]],
  ['Export plant picker', ['Settings', /^Export CSV/, /^One plant/]],
];

export const OVERLAY_PATHS = [
  ['Plant filters', ['Filter and sort']],
  ['Selection', ['Select plants', 'Select all']],
  ['Quick check-in', [/^Check in (?!all)/]],
  ['Stage history', [PLANT_CARD, 'History']],
  ['Calendar', [PLANT_CARD, 'Harvest', /^Date: /]],
  ['Plant menu', [PLANT_CARD, 'Plant menu']],
  ['Confirmation', [PLANT_CARD, 'Plant menu', 'Delete']],
  ['Library filters', ['Library', 'Filter and sort']],
];

export async function createGeneratedJournal(journalName) {
  const journal = await createTestJournal();
  await replaceJournalRecords(
    journal.adapters.connection,
    buildJournal(journalName, '2026-08-15')
  );
  return journal;
}

export async function openScreen(adapters, labels) {
  await renderApp(adapters);
  for (const label of labels)
    await pressElement(screen.getAllByLabelText(label)[0]);
}
