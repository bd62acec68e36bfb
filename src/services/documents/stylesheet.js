import { printColors } from '../../theme/printColors';

const { text, mutedText, border, background } = printColors;

export const PAGE_MARGIN_PT = 36;

// Print dialogs drop backgrounds by default, so only type and borders carry meaning.
export const STYLESHEET = `<style>
  @page { margin: ${PAGE_MARGIN_PT}pt }
  * { box-sizing: border-box; margin: 0 }
  body { color: ${text}; background: ${background}; overflow-wrap: anywhere;
    font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
  h1 { margin-top: 12pt; font-size: 24pt; line-height: 1.15; letter-spacing: -0.02em }
  h2, th { color: ${mutedText}; font-size: 8pt; letter-spacing: 0.08em; text-align: left; text-transform: uppercase }
  h2 { margin-bottom: 3pt; break-after: avoid }
  header { display: flex; gap: 16pt; padding-bottom: 12pt; border-bottom: 2pt solid ${text} }
  section { margin-top: 16pt }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 4pt 0; border-bottom: 0.5pt solid ${border}; vertical-align: top }
  th { border-color: ${text} }
  tr, .columns, .totals, .label { break-inside: avoid }
  .grow, .columns > * { flex: 1; min-width: 0 }
  .columns { display: flex; gap: 20pt }
  .company { font-size: 14pt; font-weight: 700 }
  .strong { font-size: 11pt; font-weight: 700 }
  .muted { color: ${mutedText} }
  .caption { color: ${mutedText}; font-size: 8pt; text-align: center }
  .numeric { width: 1%; padding-left: 24pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  .qr { flex: none; width: 96pt; height: 96pt }
  .qr svg { display: block; width: 100%; height: 100%; shape-rendering: crispEdges }
  .totals { width: 55%; margin: 8pt 0 0 auto }
  .total { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; padding: 2pt 0 }
  .total :last-child { white-space: nowrap }
  .balance { margin-top: 6pt; padding: 7pt 10pt; border: 1.5pt solid ${text}; border-radius: 6pt; font-size: 13pt; font-weight: 700 }
  .wheel { width: 1%; padding-right: 20pt; font-weight: 700; white-space: nowrap }
  .note { color: ${mutedText}; white-space: pre-line }
  .signature { margin-top: 30pt; padding-top: 3pt; border-top: 0.75pt solid ${text}; color: ${mutedText}; font-size: 8pt }
  .label { display: inline-flex; flex-direction: column; width: 48%; min-height: 160pt; margin: 1%;
    padding: 10pt 12pt; border: 0.75pt dashed ${mutedText}; border-radius: 8pt; vertical-align: top; font-size: 9pt }
  .label-body { display: flex; flex: 1; align-items: center; gap: 4pt }
  .label-title { font-size: 26pt; font-weight: 800; line-height: 1.1; letter-spacing: -0.02em }
  .label-title.long { font-size: 14pt }
  .single-line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
</style>`;
