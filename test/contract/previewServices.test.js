import { defineServiceContract } from './defineServiceContract';
import { createPreviewPhone } from './phones/createPreviewPhone';

// The browser globals that the stand-ins read. The storage keeps nothing, so each phone is a fresh install.
globalThis.localStorage = { getItem: () => null, setItem() {} };
globalThis.navigator = { languages: ['en-US'] };

defineServiceContract(createPreviewPhone);
