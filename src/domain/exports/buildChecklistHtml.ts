import escapeHtml from 'escape-html';
import type {
  ChecklistDocument,
  ChecklistItem,
  ChecklistMonth,
} from './checklist';
import { CHECKLIST_CSS } from './checklistCss';

const MAX_MEMO_LINE_COUNT = 25;

/** Runs the lines of a very tall memo together, so that its row still fits on one page. */
function formatMemo(memo: string): string {
  const lines = memo.trim().split(/\r\n|\r|\n/);
  return lines.length > MAX_MEMO_LINE_COUNT
    ? lines.filter(line => line.trim() !== '').join(' / ')
    : lines.join('\n');
}

/** Writes every character as a hexadecimal escape, so that none can end the string or the style element. */
function formatCssString(text: string): string {
  const escapes = Array.from(
    text,
    character => `\\${character.codePointAt(0)?.toString(16)}`,
  );
  return `'${escapes.join('')}'`;
}

function renderCheckbox(isChecked: boolean): string {
  return `<span class="${isChecked ? 'box checked' : 'box'}"></span>`;
}

function renderItem(item: ChecklistItem, memoLabel: string): string {
  const steps = item.steps.map(
    ({ text, isCompleted }) =>
      `<li>${renderCheckbox(isCompleted)}${escapeHtml(text)}</li>`,
  );
  const memo = formatMemo(item.memo);
  return `
<div class="item ${item.state}">
  ${renderCheckbox(item.state === 'done')}
  <p class="due">${escapeHtml(item.due)}</p>
  <div class="content">
    <div class="line">
      <h3>${escapeHtml(item.title)}</h3>
      <p class="status">${escapeHtml(item.status)}</p>
    </div>
    <p class="secondary">${escapeHtml(item.details.join(' ｜ '))}</p>
    <ul>${steps.join('')}</ul>
    ${memo && `<p class="memo"><b>${escapeHtml(memoLabel)}</b>${escapeHtml(memo)}</p>`}
  </div>
</div>`;
}

function renderMonth(month: ChecklistMonth, memoLabel: string): string {
  const heading = `
<div class="line month">
  <h2>${escapeHtml(month.title)}</h2>
  <p>${escapeHtml(month.progress)}</p>
</div>`;
  // The heading shares a block with the first row, so that it never ends a page.
  const blocks = month.items.map(
    (item, index) =>
      `<div class="unbroken">${index === 0 ? heading : ''}${renderItem(item, memoLabel)}</div>`,
  );
  return `<section>${blocks.join('')}</section>`;
}

/** Returns a self-contained A4 document in which every value is escaped. */
export function buildChecklistHtml(checklist: ChecklistDocument): string {
  const { title, companyName, months, memoLabel } = checklist;
  return `<!DOCTYPE html>
<html lang="${escapeHtml(checklist.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(`${companyName} ${title}`)}</title>
<style>${CHECKLIST_CSS}@page { @bottom-left { content: ${formatCssString(companyName)}; } }</style>
</head>
<body>
<header>
  <div class="line">
    <p class="document-title">${escapeHtml(title)}</p>
    <p class="secondary">${escapeHtml(checklist.createdOn)}</p>
  </div>
  <h1>${escapeHtml(companyName)}</h1>
  <div class="line">
    <p class="year">${escapeHtml(checklist.year)}</p>
    <div class="track"><div class="bar" style="width: ${Math.round(checklist.doneRatio * 100)}%"></div></div>
    <b>${escapeHtml(checklist.progress)}</b>
  </div>
</header>
${months.map(month => renderMonth(month, memoLabel)).join('\n')}
<footer class="secondary unbroken">${escapeHtml(checklist.footer)}</footer>
</body>
</html>`;
}
