import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { chooseFiles, expect, pressButton, type SampleFile } from './fixtures';

const CLAUSES = [
  'This agreement is made between the landlord and the tenant for the flat described below.',
  'Rent is due on the first working day of each month, by bank transfer.',
  'The deposit is held in a protected account and returned within ten days of moving out.',
  'After the first twelve months the tenant may end this lease by giving two months of notice in writing.',
  'The landlord repairs the roof, the heating and the pipes without delay.',
  'Pets are allowed with written consent, which is not refused without reason.',
  'If the tenant ends the lease before that date, a fee equal to one month of rent becomes payable.',
  'Visitors may stay for up to three weeks in a row.',
  'The garden is shared with the flat on the ground floor.',
  'Any dispute goes to mediation before it goes to court.',
];
const BOILERPLATE = 'Both parties have read this clause and accept it in full. It applies from the day of signing. ';

export function getToolInput(page: Page) {
  return page.getByRole('textbox', { name: 'Your text' });
}

export async function openTool(page: Page, name: string) {
  await page.goto('/tools');
  await page.getByRole('radio', { name }).click();
}

export async function runTool(page: Page) {
  await pressButton(page, /^Run · about/);
}

export async function setWordLimit(page: Page, wordLimit: number) {
  await pressButton(page, /^Word limit/);
  await page.getByRole('textbox', { name: 'Number of words' }).fill(String(wordLimit));
  await pressButton(page, 'Save');
}

/** Returns a PDF of ten pages and about 4,000 words. With `scan`, its second page is that PNG image. */
export async function createLeasePdf(scan?: SampleFile): Promise<SampleFile> {
  const pdf = await PDFDocument.create();
  for (const [index, clause] of CLAUSES.entries()) {
    const pdfPage = pdf.addPage();
    if (scan && index === 1)
      pdfPage.drawImage(await pdf.embedPng(scan.buffer), { x: 0, y: 300, width: 595, height: 446 });
    else
      pdfPage.drawText(`${clause} ${BOILERPLATE.repeat(22)}`, {
        x: 50,
        y: 780,
        size: 11,
        lineHeight: 16,
        maxWidth: 490,
      });
  }
  return { name: 'Lease agreement.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

export async function importLease(page: Page, scan?: SampleFile) {
  await chooseFiles(page, 'Import', [await createLeasePdf(scan)]);
  await expect(page.getByText(/^10 pages · [\d,]+ words$/)).toBeVisible({ timeout: 60_000 });
}

/** Returns a slightly skewed photo of one printed line. */
export async function drawTextPhoto(page: Page, text: string): Promise<SampleFile> {
  const dataUrl = await page.evaluate((line) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#f4f1ea';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.rotate(0.01);
    context.fillStyle = '#222222';
    context.font = '48px Inter_400Regular';
    context.fillText(line, 80, 300);
    return canvas.toDataURL('image/png');
  }, text);
  return { name: 'page.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64') };
}
