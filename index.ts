import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeAdapters } from '@/adapters/expo/createNativeAdapters';
import { App } from '@/App';

void preventAutoHideAsync();

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
