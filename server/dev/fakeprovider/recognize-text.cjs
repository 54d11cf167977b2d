// Prints the text of the image on standard input, one line per paragraph.
const { buffer } = require('node:stream/consumers');

const { langPath } = require('@tesseract.js-data/eng');
const { createWorker, OEM } = require('tesseract.js');

async function printText() {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  const { data } = await worker.recognize(await buffer(process.stdin), { rotateAuto: true });
  process.stdout.write(data.text.trim().replace(/(?<!\n)\n(?!\n)/g, ' '));
  await worker.terminate();
}

void printText();
