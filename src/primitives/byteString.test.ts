import { convertToBytes } from './byteString';

test.each([
  ['no bytes', []],
  ['ASCII', [0x00, 0x41, 0x7f]],
  ['a high byte first', [0x80, 0x41]],
  ['a high byte last', [0x41, 0xff]],
])('converts %s from a ByteString', (_description, bytes) => {
  expect([...convertToBytes(String.fromCharCode(...bytes))]).toEqual(bytes);
});
