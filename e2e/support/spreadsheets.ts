import type { AppDriver } from './app';

export const STOCK_SHEET = `Fish room, spring
Room,Tank,Gallons,Temp,Species,Strain,Qty,Born,Price,Filter
Garage,Rack A1,20,76-80,Guppy,Moscow Blue,5M/7F,03/04/2026,$6.50,Sponge
,,,,Panda cory,,6,,$4,
,Rack A2,10,78,Endler,Tiger,lots,,,
,Hospital,5,,,,,,,
Office,Nano cube,5,72,Cherry shrimp,,40+,,ask,
Total,,,,,,58,,,
`;

export async function chooseSpreadsheet(app: AppDriver, name: string, text: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a CSV file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
