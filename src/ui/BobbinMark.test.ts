import { readFileSync } from 'node:fs';
import path from 'node:path';

function listPathData(relativePath: string): string[] | null {
  return readFileSync(path.join(__dirname, relativePath), 'utf8').match(/\bd="[^"]+"/g);
}

test('draws the same paths as the source of the icons', () => {
  expect(listPathData('BobbinMark.tsx')).toEqual(listPathData('../../assets/mark.svg'));
});
