import { COMPANY } from './config';

/** Returns a one-page PDF on the company's letterhead. The texts must be ASCII without parentheses. */
export function createCertificatePdf(title: string, lines: string[]): Buffer {
  const content = [
    '0.83 0.18 0.21 rg 0 762 595 80 re f',
    `BT 1 g /F1 22 Tf 56 794 Td (${COMPANY.name}) Tj ET`,
    `BT 0.1 g /F1 20 Tf 56 690 Td (${title}) Tj /F1 12 Tf 20 TL T*`,
    ...lines.map((line) => `(${line}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
