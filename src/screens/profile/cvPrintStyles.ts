import { lightColors as colors } from '../../theme/colors';

export const CV_PRINT_STYLES = `
@page { size: A4; margin: 40pt }
* { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 10.5pt/1.45 Rubik, sans-serif; color: ${colors.text}; overflow-wrap: anywhere }
header { padding-bottom: 16pt; border-bottom: 2pt solid ${colors.primary} }
h1 { font-size: 28pt; font-weight: 700; line-height: 1.15 }
.headline { margin-top: 4pt; font-size: 13pt; font-weight: 500; color: ${colors.primary} }
.contact { margin-top: 8pt; color: ${colors.secondary} }
.contact span + span::before { content: '·'; margin: 0 8pt }
h2 { margin: 22pt 0 10pt; padding-bottom: 4pt; border-bottom: 0.75pt solid ${colors.border};
  font-size: 10pt; font-weight: 600; letter-spacing: 1pt; text-transform: uppercase;
  color: ${colors.primary}; break-after: avoid }
h3 { font-size: 11.5pt; font-weight: 600 }
article { margin-bottom: 12pt; break-inside: avoid }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt }
.note { flex: none; font-size: 9.5pt; color: ${colors.secondary} }
.description { margin-top: 3pt; white-space: pre-line; color: ${colors.secondary} }
.skill { display: grid; grid-template-columns: 1fr 1fr; gap: 7pt 32pt }
.skill .row { break-inside: avoid }
.meter { display: inline-block; width: 48pt; height: 4pt; margin-left: 8pt; vertical-align: middle;
  border-radius: 2pt; background: ${colors.border} }
.meter i { display: block; height: 100%; border-radius: 2pt; background: ${colors.primary} }
`;
