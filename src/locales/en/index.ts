import chat from './chat.json';
import common from './common.json';
import create from './create.json';
import library from './library.json';
import settings from './settings.json';
import signIn from './sign-in.json';
import store from './store.json';
import tools from './tools.json';
import voice from './voice.json';
import watch from './watch.json';

export const en = { chat, common, create, library, settings, signIn, store, tools, voice, watch };
