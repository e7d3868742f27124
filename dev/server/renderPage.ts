import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 56rem; margin: 2rem auto; padding: 0 1rem; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0.4rem 0.6rem; border-bottom: 1px solid GrayText; text-align: left; vertical-align: top; }
  td { white-space: pre-wrap; overflow-wrap: anywhere; }
  button { min-height: 44px; margin: 0.25rem 0.5rem 0.25rem 0; padding: 0 1rem; font: inherit; }`;

export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${escapeHtml(title)}</title>
      <style>${STYLE}</style>
      <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
    </html>`;
}

export function renderTable(headers: string[], rows: string[][]): string {
  if (rows.length === 0) return '<p>None yet.</p>';
  const renderRow = (tagName: string, cells: string[]) =>
    `<tr>${cells.map((cell) => `<${tagName}>${escapeHtml(cell)}</${tagName}>`).join('')}</tr>`;
  return `<table>${renderRow('th', headers)}${rows.map((cells) => renderRow('td', cells)).join('')}</table>`;
}
