import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createRuntime } from './app/runtime';
import { createNativeServices } from './app/services/native';
import { defineLocationTask } from './app/services/native/location';

const runtime = createRuntime(createNativeServices());

// At module scope, because a headless launch mounts no component.
defineLocationTask(runtime.duty);

registerRootComponent(() => createElement(App, { runtime }));
