/** The diameters of a small and a large round watch, in points. */
export const WATCH_SIZES = [192, 227] as const;

const FRAME_HTML = `
  <main style="display: grid; gap: 16px; justify-items: center; padding: 48px; font: 15px sans-serif">
    <iframe title="Watch" src="/" width="227" height="227" style="border: 10px solid #3A3940; border-radius: 50%"></iframe>
    <div>
      <select aria-label="Size">${WATCH_SIZES.map((size) => `<option selected>${size}</option>`).join('')}</select>
      <button>Tap the tile</button>
    </div>
    <form><input size="40" placeholder="While it listens, type here and press Enter"></form>
  </main>`;

/** Replaces the page with a round frame around the app, and controls that stand in for the tile and the microphone. */
export function showWatchFrame() {
  document.body.innerHTML = FRAME_HTML;
  const frame = document.querySelector('iframe')!;
  const sizeSelect = document.querySelector('select')!;
  const input = document.querySelector('input')!;
  const getDictation = () => frame.contentWindow!.watchSpeech.dictation;

  sizeSelect.onchange = () => (frame.width = frame.height = sizeSelect.value);
  document.querySelector('button')!.onclick = () => (frame.src = '/listen');
  input.oninput = () => getDictation().hear(input.value);
  document.querySelector('form')!.onsubmit = (event) => {
    event.preventDefault();
    getDictation().finish();
    input.value = '';
  };
}
