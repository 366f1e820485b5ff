import { randomInt } from 'node:crypto';

export const ROSTER_HEADER = 'Name,Mobile,Parent name,Parent mobile,Fees paid';

const FIRST_NAMES = ['Aarav', 'Diya', 'Kabir', 'Meera', 'Rohan', 'Sana'];

/** Returns `{ fileName, base64 }`, as the document picker does, for a CSV of `lines`. */
export function buildRosterFile(lines, header = ROSTER_HEADER) {
  return { fileName: 'roster.csv', base64: Buffer.from([header, ...lines].join('\n')).toString('base64') };
}

/** Returns rows in the order of `ROSTER_HEADER`, with unused phones. Each pair of rows has one parent. */
export function generateRosterRows(rowCount) {
  const firstPhone = randomInt(9_700_000_000, 9_799_000_000);
  const buildPhone = (offset) => String(firstPhone + offset);

  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const familyIndex = Math.floor(rowIndex / 2);
    return {
      name: `${FIRST_NAMES[rowIndex % FIRST_NAMES.length]} Family${familyIndex}`,
      phone: buildPhone(rowIndex),
      parentName: `Sunita Family${familyIndex}`,
      parentPhone: buildPhone(rowCount + familyIndex),
      paidAmount: [2000, 0, 5000][rowIndex % 3],
    };
  });
}

export function formatRosterLines(rows) {
  return rows.map((row) => Object.values(row).join());
}
