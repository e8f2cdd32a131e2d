import { convert } from 'encoding-japanese';
import iconv from 'iconv-lite';
import type { ByteString } from '../../../src/primitives/byteString';
import type { DemoPost } from '../demoPost';

function encodeText(text: string, charset: string): ByteString {
  return charset === 'iso-2022-jp'
    ? convert(text, { from: 'UNICODE', to: 'JIS', type: 'string' })
    : iconv.encode(text, charset).toString('latin1');
}

/** Encodes the subject and body in `charset`. A null `label` omits Content-Type. */
function encodePost(
  charset: string,
  { label = charset, ...post }: DemoPost & { subject: string; label?: string | null },
): DemoPost {
  const subject = encodeText(post.subject, charset);
  const needsEncodedWord = label !== null && subject !== post.subject;
  return {
    ...post,
    subject: needsEncodedWord ? `=?${label}?B?${btoa(subject)}?=` : subject,
    body: encodeText(post.body, charset),
    headers: label === null ? {} : { 'Content-Type': `text/plain; charset=${label}` },
    encoding: 'latin1',
  };
}

const greetings: DemoPost[] = [
  encodePost('big5', {
    id: 'formats.big5',
    subject: '香港的問候 (Big5)',
    from: 'Mei',
    minutesAgo: 290,
    body: '大家好！今晚香港天氣很好，在山頂可以看到木星。',
  }),
  encodePost('gb2312', {
    subject: '来自成都的问候 (GB2312)',
    from: 'Wei',
    minutesAgo: 275,
    body: '大家好！如果你能看到这句话，说明编码没有问题。',
  }),
  encodePost('iso-2022-jp', {
    id: 'formats.iso-2022-jp',
    subject: '京都から (ISO-2022-JP)',
    from: 'Haruka',
    minutesAgo: 260,
    body: 'こんにちは。京都は今朝、雪が降りました。\n文字化けせずに読めますか。',
  }),
  encodePost('euc-kr', {
    subject: '부산에서 (EUC-KR)',
    from: 'Jisoo',
    minutesAgo: 245,
    label: 'ks_c_5601-1987',
    body: '안녕하세요. 부산에서 인사드립니다. 한글이 잘 보이나요?',
  }),
  encodePost('koi8-r', {
    subject: 'Привет всем (KOI8-R)',
    from: 'Irina',
    minutesAgo: 230,
    body: 'Пишу со старого компьютера, который знает только эту кодировку.',
  }),
  encodePost('iso-8859-2', {
    subject: 'Pozdrowienia z Łodzi (ISO-8859-2)',
    from: 'Kasia',
    minutesAgo: 215,
    body: 'Cześć! Jeśli widzisz wszystkie ogonki, twój czytnik działa świetnie.',
  }),
  encodePost('iso-8859-7', {
    subject: 'Καλημέρα (ISO-8859-7)',
    from: 'Nikos',
    minutesAgo: 200,
    body: 'Καλημέρα από τη Θεσσαλονίκη. Διαβάζονται σωστά τα ελληνικά;',
  }),
  encodePost('windows-1255', {
    id: 'formats.hebrew',
    subject: 'שלום מחיפה',
    from: 'Noa',
    minutesAgo: 185,
    body: 'שלום לכולם! ההודעה הזאת כתובה מימין לשמאל. האם היא מוצגת נכון אצלכם?',
  }),
  encodePost('windows-1256', {
    id: 'formats.arabic',
    subject: 'تحية من عمان',
    from: 'Layla',
    minutesAgo: 170,
    body: 'مرحبا بالجميع! هذه الرسالة مكتوبة من اليمين إلى اليسار. هل تظهر عندكم بشكل صحيح؟',
  }),
];

export const charsetPosts: DemoPost[] = [
  {
    id: 'formats.charsets',
    subject: 'Say hello in your own character set',
    from: 'Noor',
    minutesAgo: 320,
    body: `I am trying a new reader and UTF-8 is too easy. Please reply in
whatever your part of Usenet used twenty years ago.`,
    replies: greetings,
  },
  encodePost('iso-8859-1', {
    id: 'formats.unknown-charset',
    subject: 'A character set that nobody has heard of',
    from: 'Jonas',
    minutesAgo: 1000,
    label: 'x-werkstatt',
    body: `My home-made gateway invents its own name for the character set. A
good reader says so and shows the text anyway.

Viele Grüße aus Köln`,
  }),
  encodePost('windows-1251', {
    id: 'formats.mislabelled-charset',
    subject: 'Cyrillic with the wrong label',
    from: 'Irina',
    minutesAgo: 1150,
    label: 'iso-8859-1',
    body: `Проверка связи. Теперь всё читается правильно.

My program calls that line Western. Choose Cyrillic (Windows-1251) as
the character set to read it.`,
  }),
  encodePost('big5', {
    id: 'formats.undeclared-charset',
    subject: 'Big5 with no label at all',
    from: 'Mei',
    minutesAgo: 1250,
    label: null,
    body: `這封信沒有註明編碼。

Older programs name no character set. Choose Chinese, traditional
(Big5) to read the first line.`,
  }),
];
