function drawLogo(background: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="0 0 96 96" fill="none" stroke-linecap="round" stroke-linejoin="round"><rect width="96" height="96" fill="${background}"/>${shapes}</svg>`;
}

/** Drawn logos by company id. The other companies show their monograms. */
export const LOGOS: Record<string, string> = {
  'ugluu-coffee': drawLogo(
    '#FFF3D6',
    `<path d="M34 46a12 12 0 0 1 24 0z" fill="#F59E0B"/>
     <path d="M46 21v6M29 28l4 4M63 28l-4 4" stroke="#F59E0B" stroke-width="4"/>
     <path d="M24 49h44v4a22 22 0 0 1-44 0z" fill="#7C3F12"/>
     <path d="M67 53h3a6 6 0 0 1 0 12h-7" stroke="#7C3F12" stroke-width="4"/>`,
  ),
  'tal-soft': drawLogo(
    '#4C1D95',
    `<path d="M32 33 18 48l14 15M64 33l14 15-14 15" stroke="#FFFFFF" stroke-width="7"/>
     <path d="M53 28 43 68" stroke="#5EEAD4" stroke-width="7"/>`,
  ),
  'khangai-logistics': drawLogo(
    '#14532D',
    `<path d="m16 60 22-34 14 21 8-11 20 24z" fill="#FFFFFF"/>
     <path d="M20 71h52m-6-6 8 6-8 6" stroke="#86EFAC" stroke-width="4"/>`,
  ),
  'saran-cinema': drawLogo(
    '#0F172A',
    `<circle cx="47" cy="48" r="27" fill="#FDE68A"/><circle cx="59" cy="43" r="22" fill="#0F172A"/>
     <path d="M54 34v20l17-10z" fill="#F43F5E"/>`,
  ),
  'erch-fitness': drawLogo('#EA580C', '<path d="M54 16 27 53h17l-4 27 29-39H51z" fill="#FFFFFF"/>'),
};
