import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { View } from 'react-native';
import { App } from '@/App';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { parsePreviewOptions } from './previewOptions';

const PHONE_COLUMN_STYLE = {
  flex: 1,
  width: '100%',
  maxWidth: 430,
  marginHorizontal: 'auto',
  overflow: 'hidden',
} as const;

const adapters = createBrowserAdapters(
  parsePreviewOptions(window.location.search)
);

registerRootComponent(() =>
  createElement(
    View,
    { style: PHONE_COLUMN_STYLE },
    createElement(App, { adapters })
  )
);
