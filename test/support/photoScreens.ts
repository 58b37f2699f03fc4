import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openPlant, pressControl, renderApp } from './renderApp';

export async function openPhotoTab(adapters) {
  await renderApp(adapters);
  await openPlant();
  await pressControl(/^Photos/, 'tab');
}

export function queryThumbnails() {
  return screen.queryAllByRole('button', { name: /^Photo (taken|added) / });
}

/** Returns the source URI of each image that is mounted inside `element`. */
export function listImageUris(element) {
  return element.findAllByType(Image).map(image => image.props.source.uri);
}
