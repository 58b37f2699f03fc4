import { screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

/** Returns the nickname on each card of the Plants list, in list order. */
export function listCardNicknames() {
  return screen
    .queryAllByRole('button', { name: /, (Day|Started) \d+/ })
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(card => card.props.accessibilityLabel.split(', ')[0]);
}

/** FlashList recycles its cells, so tree order is not list order. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

/** Chooses the option that has `label` in the Filter and sort sheet. */
export async function chooseSheetOption(label) {
  await pressControl('Filter and sort');
  await pressControl(label, 'radio');
  await pressControl('Close');
}
