import { appendSignature } from './signature';

test.each(['Ana', '-- \nAna', '--\nAna'])('the signature %j gets one separator', (signature) => {
  expect(appendSignature('Text', signature)).toBe('Text\n\n-- \nAna');
});
