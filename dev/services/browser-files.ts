import type { Files } from '@/services/files';

export const browserFiles: Files = {
  async createFormFile({ uri, name, mimeType }) {
    return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  },
  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
  async deleteCachedFiles() {
    await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
  },
};
