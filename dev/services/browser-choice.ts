import type { AskChoice } from './fake-billing';

/** Escape chooses the last option. */
export const askChoiceInBrowser: AskChoice = (message, options) => {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Sandbox store';
  dialog.style.cssText =
    'display:grid;gap:12px;width:280px;padding:24px;border:0;border-radius:16px;font:15px system-ui;box-shadow:0 8px 40px #0006';
  dialog.append(Object.assign(document.createElement('strong'), { textContent: dialog.ariaLabel }), message);
  for (const option of options) {
    const button = Object.assign(document.createElement('button'), { textContent: option });
    button.style.cssText = 'min-height:48px;font:inherit';
    button.onclick = () => dialog.close(option);
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(options.find((option) => option === dialog.returnValue) ?? options.at(-1)!);
    };
  });
};
