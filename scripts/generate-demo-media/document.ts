import { writeFile } from 'node:fs/promises';

import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

const MARGIN = 64;
const ROUTE_NOTES = `Ridge loop: 14 km, 900 m of ascent, about six hours.

7:00   Meet at the trailhead car park.
8:30   Cross the stream and refill water.
10:30  Summit. Early lunch if the wind allows.
13:00  Back down through the larch wood.

Bring layers, two litres of water and a head torch.`;

export async function writeRouteNotes(outputPath: string): Promise<void> {
  // Without timestamps in the metadata, every run writes identical bytes.
  const document = await PDFDocument.create({ updateMetadata: false });
  const page = document.addPage(PageSizes.A4);
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  const top = page.getHeight() - MARGIN;

  page.drawText('Route notes', { x: MARGIN, y: top - 28, size: 28, font });
  page.drawText(ROUTE_NOTES, { x: MARGIN, y: top - 72, size: 14, lineHeight: 22 });
  await writeFile(outputPath, await document.save());
}
