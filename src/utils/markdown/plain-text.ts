export function convertToPlainText(markdown: string): string {
  return markdown;
}
