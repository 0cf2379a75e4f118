import { lightColors as colors } from '../../constants/theme';

const FONT_FAMILIES =
  "'Hiragino Sans', 'Noto Sans CJK JP', 'Noto Sans JP', sans-serif";

// Rows are blocks, since WebKit does not reliably apply `break-inside` to a table row.
export const CHECKLIST_CSS = `
@page {
  size: A4;
  margin: 14mm 14mm 16mm;
  font: 8pt ${FONT_FAMILIES};
  color: ${colors.textSecondary};
  @bottom-right { content: counter(page) ' / ' counter(pages); }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9pt/1.5 ${FONT_FAMILIES};
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
h1 { margin: 4pt 0 6pt; font-size: 18pt; line-height: 1.35; }
h2, h3 { font-size: 10pt; }
.line { display: flex; align-items: center; justify-content: space-between; gap: 12pt; }
.document-title { font-size: 11pt; font-weight: bold; color: ${colors.primary}; }
.year { flex: 1; font-size: 10pt; }
.secondary { font-size: 8pt; color: ${colors.textSecondary}; }
.track { width: 90pt; height: 6pt; border-radius: 3pt; overflow: hidden; background: ${colors.border}; }
.bar { height: 100%; background: ${colors.success}; }
section { margin-top: 12pt; }
.month { padding: 4pt 8pt; color: ${colors.primary}; background: ${colors.tint}; }
.unbroken { break-inside: avoid; page-break-inside: avoid; }
.item { display: flex; gap: 8pt; padding: 6pt 8pt; border-bottom: 0.5pt solid ${colors.tintBorder}; }
.due { flex: none; width: 68pt; font-weight: bold; }
.content { flex: 1; min-width: 0; }
.status { flex: none; width: 80pt; font-size: 8pt; line-height: 15pt; text-align: right; color: ${colors.textSecondary}; }
.done .status { color: ${colors.success}; }
.overdue .status { font-weight: bold; color: ${colors.danger}; }
.box { flex: none; position: relative; width: 11pt; height: 11pt; margin-top: 2pt; border: 0.75pt solid ${colors.textSecondary}; border-radius: 2pt; }
.box.checked { border-color: ${colors.success}; }
.box.checked::after {
  content: '';
  position: absolute;
  top: 5%;
  left: 30%;
  width: 28%;
  height: 58%;
  border: solid ${colors.success};
  border-width: 0 1.25pt 1.25pt 0;
  transform: rotate(45deg);
}
ul { margin-top: 2pt; list-style: none; }
li { display: flex; gap: 4pt; font-size: 8pt; }
li .box { width: 8pt; height: 8pt; margin-top: 2.5pt; }
.memo { margin-top: 4pt; padding: 3pt 6pt; font-size: 8pt; white-space: pre-wrap; border-left: 2pt solid ${colors.accent}; background: ${colors.background}; }
.memo b { margin-right: 6pt; }
footer { margin-top: 12pt; }
`;
