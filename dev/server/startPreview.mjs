import { parseArgs } from 'node:util';
import { startPreviewServer } from './previewServer.mjs';

const { values } = parseArgs({ options: { port: { type: 'string', default: '5173' } } });
const { url } = await startPreviewServer({ port: Number(values.port), isInteractive: true });
console.log(`Rebutton preview: ${url}`);
