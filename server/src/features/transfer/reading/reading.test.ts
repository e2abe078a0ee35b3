import { expressionFieldsSchema, importLimits } from '@sle/core';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { writers } from '../formats';
import { entriesOf } from './entries';
import { previewOf } from './preview';
import { readSheet } from './sheet';

function read(file, options = {}) {
  const query = { lang: 'es', ...options };
  const rows = [...entriesOf(readSheet(Buffer.from(file), query), query)];
  return { entries: rows.filter((row) => 'text' in row), skipped: rows.filter((row) => 'reason' in row) };
}
const pairs = (file, options = {}) => read(file, options).entries.map(({ text, meaning }) => [text, meaning]);
function refusal(file, options = {}) {
  try {
    return read(file, options);
  } catch (error) {
    return error.problem;
  }
}

describe('as spreadsheets save it', () => {
  const clean =
    'Word,Meaning,Example\nniño,"child, boy","¿Dónde está?\nAquí, “señor”."\ncafé,coffee – 2 €,\n';
  const semicolons =
    'Word;Meaning;Example\nniño;child, boy;"¿Dónde está?\nAquí, “señor”."\ncafé;coffee – 2 €;\n';
  const tabs = semicolons.replaceAll(';', '\t');

  test.each([
    ['clean', clean],
    ['semicolons', semicolons],
    ['a sep= line', `sep=;\r\n${semicolons}`],
    ['a byte-order mark', `\ufeff${clean}`],
    ['UTF-16', iconv.encode(`\ufeff${tabs}`, 'utf-16le')],
    ['big-endian UTF-16', iconv.encode(`\ufeff${tabs}`, 'utf-16be')],
    ['Windows-1252', iconv.encode(semicolons, 'windows-1252')],
    ['CRLF', clean.replaceAll('\n', '\r\n')],
    ['CR', clean.replaceAll('\n', '\r')],
    ['empty rows', `,,\n\n${clean.replace('café', ',,\n\ncafé')}${',,\n'.repeat(300_000)}`],
    ['titles', `Spanish, week 3;;\nSaved;1 May;\n;;\n${semicolons}`],
    ['an empty first column', semicolons.replace(/^(Word|niño|café)/gm, ';$1')],
    ['a repeated header', clean.replace('café', 'Word,Meaning,Example\ncafé')],
  ])('%s', (_, file) => {
    expect(read(file)).toEqual({
      entries: [
        {
          text: 'niño',
          meaning: 'child, boy',
          example: '¿Dónde está?\nAquí, “señor”.',
          reading: null,
          langCode: 'es',
        },
        { text: 'café', meaning: 'coffee – 2 €', example: null, reading: null, langCode: 'es' },
      ],
      skipped: [],
    });
  });
});

describe('columns', () => {
  test.each([
    'text,meaning',
    'EXPRESSION,Back',
    'Front,translation',
    'word,DEFINITION',
    'Terms,Meaning (English)',
  ])('the header %s is used, in either order', (header) => {
    expect(pairs(`${header}\nsol,sun`)).toEqual([['sol', 'sun']]);
    expect(pairs(`${header.split(',').reverse()}\nsun,sol`)).toEqual([['sol', 'sun']]);
  });

  test.each(['reading', 'Kana', 'furigana', 'PINYIN'])('a column named %s is the reading', (name) => {
    const file = `expression,${name},meaning,tags,guid\n走る,はしる,"to run, to dash",verbs N5,a#<b>;x\n`;
    expect(read(file, { lang: 'ja' }).entries).toEqual([
      { text: '走る', reading: 'はしる', meaning: 'to run, to dash', example: null, langCode: 'ja' },
    ]);
    const { columns } = previewOf(readSheet(Buffer.from(file), {}));
    expect(columns.filter(({ role }) => role === 'unused').map((column) => column.name)).toEqual([
      'tags',
      'guid',
    ]);
  });

  test("one known name beside a language's is a header", () => {
    expect(pairs('Translation,Español\nsun,sol')).toEqual([['sol', 'sun']]);
    expect(read('Hanzi,Pinyin,English\n你好,nǐ hǎo,hello').entries).toMatchObject([
      { text: '你好', reading: 'nǐ hǎo', meaning: 'hello' },
    ]);
  });

  test('cards that only resemble a header are kept', () => {
    expect(pairs('word,palabra\nback,espalda')).toHaveLength(2);
    expect(pairs('up,down\nleft,right\nfront,back\nin,out')).toHaveLength(4);
    expect(pairs('front,back\nin,out', { header: 'no' })).toHaveLength(2);
    expect(pairs('Spanish,English\nsol,sun', { header: 'yes' })).toEqual([['sol', 'sun']]);
  });

  test('a language column overrides the given language', () => {
    const { entries } = read('text,meaning,language\na,b,pt_br\nc,d,Français\ne,f,');
    expect(entries.map(({ langCode }) => langCode)).toEqual(['pt-BR', 'fr', 'es']);
  });
});

describe('Anki', () => {
  test('a byte-order mark does not hide the first header', () => {
    expect(pairs('\ufeff#separator:tab\na,b;c\td,e;f')).toEqual([['a,b;c', 'd,e;f']]);
  });

  test('a header padded by a spreadsheet is obeyed', () => {
    const sheet = readSheet(Buffer.from('#separator:Comma,,\na,b,X::Y'), {});
    expect(sheet.rows).toEqual([{ row: 2, cells: ['a', 'b', 'X::Y'] }]);
  });

  test.each([
    ['Pipe', '|'],
    [':', ':'],
    ['Space', ' '],
    [';;;', ';'],
  ])('#separator:%s', (name, separator) => {
    expect(pairs(`#separator:${name}\na,b${separator}c`)).toEqual([['a,b', 'c']]);
  });

  test("Anki's own columns are passed over, and #columns names the rest", () => {
    const headers = '#separator:tab\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n';
    const note = '"#x1"\tBasic\tSpanish::Verbs\tir\tto go\tverbs\n';
    expect(pairs(headers + note)).toEqual([['ir', 'to go']]);
    expect(pairs(`${headers}#columns:id\ttype\tdeck\tBack\tFront\ttags\n${note}`)).toEqual([['to go', 'ir']]);
  });

  test.each([
    ['<b>el</b>&nbsp;sol<br>2 &lt; 3 &amp; &#x27;4&#39;', "el sol\n2 < 3 & '4'"],
    ['<div>uno</div> <div>dos</div><ul><li>tres</li></ul>', 'uno\ndos\ntres'],
    ['<h1>sol</h1><img src="sun.png"><style>b{}</style><script>x()</script>', 'sol'],
    ['<a href="https://example.com">sol</a> [sound:sol.mp3]', 'sol'],
    ['<ruby>猫<rp>(</rp><rt>ねこ</rt><rp>)</rp></ruby>', '猫'],
    ['{{c1::Tengo::verb}} {{c2::mucha {{c3::sed}}}}', 'Tengo mucha sed'],
  ])('%s becomes text, with or without headers', (field, text) => {
    expect(pairs(`#separator:tab\n#html:true\n${field}\tx`)).toEqual([[text, 'x']]);
    expect(pairs(`${field}\tx`)).toEqual([[text, 'x']]);
  });

  test('what is not HTML stays as it is', () => {
    expect(pairs('#html:false\n<b>a</b>\t&amp;')).toEqual([['<b>a</b>', '&amp;']]);
    expect(pairs('text,meaning\n<b>a</b>,&amp;')).toEqual([['<b>a</b>', '&amp;']]);
    expect(pairs('<b>,a < b & c')).toEqual([['<b>', 'a < b & c']]);
  });
});

test.each([
  ['tabs', 'hola, amigo\thello, friend\nperro\tdog; hound\n'],
  ['commas', 'hola, amigo,hello, friend\nperro,dog; hound\n'],
  ['tabs and semicolons', 'hola, amigo\thello, friend;perro\tdog; hound;'],
  ['commas and semicolons', 'hola, amigo,hello, friend;perro,dog; hound;'],
  ['dashes', 'hola, amigo - hello, friend\nperro - dog; hound'],
])("Quizlet's export with %s", (_, file) => {
  expect(pairs(file)).toEqual([
    ['hola, amigo', 'hello, friend'],
    ['perro', 'dog; hound'],
  ]);
});

test("a title, a definition's second line or an empty one cuts no other card at its comma", () => {
  const file = 'Week 1\n\nhola, amigo,hello, friend\nperro,dog, hound\n(masculine)\nluna,\nsol, sun';
  expect(pairs(file)).toEqual([
    ['hola, amigo', 'hello, friend'],
    ['perro', 'dog, hound'],
    ['sol', 'sun'],
  ]);
  expect(read(file).skipped).toEqual([5, 6].map((row) => ({ row, reason: 'missing_meaning' })));
});

test.each(['```csv\nsol,sun, star\n```\n', 'Week 1\n\nsol\tsun, star'])('%j holds one row', (file) => {
  expect(read(file)).toMatchObject({ entries: [{ text: 'sol', meaning: 'sun, star' }], skipped: [] });
});

test('stray quotation marks never swallow rows', () => {
  expect(pairs('"hola\thi\nclavo\t5" nail\nsol\t"sun" or star')).toEqual([
    ['"hola', 'hi'],
    ['clavo', '5" nail'],
    ['sol', '"sun" or star'],
  ]);
  expect(pairs('clavo,5" nail\nsol,"sun, star"')).toEqual([
    ['clavo', '5" nail'],
    ['sol', 'sun, star'],
  ]);
  for (const end of ['sol,sun', 'sol,"sun, star"']) {
    expect(refusal(`a,b\n\n"hola,hi\n${end}`)).toMatchObject({ message: expect.stringMatching(/^Row 3 /) });
  }
});

test('skipped rows are numbered as a spreadsheet shows them', () => {
  const rows = [
    '# Week 1',
    'text,meaning,language',
    'a,"two\nlines",',
    '',
    ',b,',
    'c',
    `${'x'.repeat(2001)},d,`,
  ];
  const file = [...rows, 'e,f,Klingon', 'g,h, i,es', 'cafÃ©,j,', '???,k,', 'l\0,m,', 'n\ufffd,o,'].join('\n');
  expect(read(file).skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    ...['5 missing_text', '6 missing_meaning', '7 too_long', '8 unknown_language', '9 extra_cells'],
    ...['10 garbled', '11 garbled', '12 garbled', '13 garbled'],
  ]);
});

test('letters that a spreadsheet saved as question marks are not stored, but questions are', () => {
  const whole = [
    ['¿qué?', 'what? which?/who?'],
    ['vídeo', 'example.com/watch?v=1'],
  ];
  const file = ['n? h?o,hello', 'yellow,?ó?ty', ...whole].join('\n');
  expect(pairs(file)).toEqual(whole);
  expect(read(file).skipped).toEqual([1, 2].map((row) => ({ row, reason: 'garbled' })));
});

describe('legacy encodings', () => {
  test.each([
    ['windows-1251', 'да'],
    ['windows-1251', 'собака'],
    ['windows-1250', 'żółty'],
    ['windows-1250', 'člověk'],
    ['windows-1250', 'idő'],
    ['windows-1254', 'ışık'],
    ['windows-1253', 'νερό'],
    ['shift_jis', 'ねこ'],
    ['gb18030', '你好'],
    ['euc-kr', '물'],
    ['macintosh', 'café'],
  ])('%s is not guessed from %s, and is read once named', (encoding, word) => {
    const file = iconv.encode(`sun,${word}\n`, encoding);
    expect(refusal(file, { lang: 'en' })).toMatchObject({ code: 'invalid', reason: 'unknown_encoding' });
    expect(pairs(file, { encoding })).toEqual([['sun', word]]);
  });

  test.each([
    'œuvre créée',
    'l’été, où',
    'la 1ère et le 2ème',
    '„Größe“',
    'lições e maçã',
    'più',
    'hääyö',
    '¡Sí! 1.º',
    'smørrebrød',
    'm²',
  ])('Windows-1252 is recognised in %s', (word) =>
    expect(pairs(iconv.encode(`${word};x`, 'windows-1252'))).toEqual([[word, 'x']]),
  );

  test('one odd word does not turn away a long list in Windows-1252', () => {
    const file = `${'año;year\n'.repeat(40)}Hola¿qué tal?;hi\nun Škoda;a car`;
    expect(pairs(iconv.encode(file, 'windows-1252'))).toEqual(pairs(file));
  });

  test('a language that Windows-1252 cannot write is never read in it', () => {
    expect(refusal(iconv.encode('ręka,hand', 'windows-1250'), { lang: 'pl' }).reason).toBe(
      'unknown_encoding',
    );
  });
});

test.each([
  ['PK\x03\x04abc,def', 'not_text'],
  [Buffer.from(Array.from({ length: 999 }, (_, index) => (index * 7) % 256)), 'not_text'],
  [iconv.encode('sol,sun\nluna,moon', 'utf-32'), 'not_text'],
  [' \n,,\n', 'empty_file'],
  ['uno\ndos', 'one_column'],
  ['expression,reading,tags\n猫,ねこ,N5', 'missing_column'],
  ['a,b\n'.repeat(importLimits.rows + 1), 'too_many_rows'],
  ['a\tb\n'.repeat(2_000_000), 'too_many_rows'],
])('file %# is refused with its cause', (file, reason) => {
  expect(refusal(file)).toMatchObject({ reason });
});

const awkward = fc.constantFrom(
  ...[
    ...`,;|"'=+-@#<>&[]{} \t\r\n\u00a0\ufeff\ufffd?aé猫`,
    '\r\n',
    '&amp;',
    '<br>',
    '<b>x</b>',
    '[sound:a.mp3]',
  ],
  ...['{{c1::x}}', 'text', 'Front', 'Back', 'meaning', '#html:false', 'sep=', 'Ã©', '🏳️‍🌈'],
);
const field = fc.string({ unit: fc.oneof(awkward, awkward, fc.string({ unit: 'grapheme', maxLength: 2 })) });

test.each(['csv', 'anki'])('importing a %s export gives the same expressions', (format) => {
  const langCode = fc.constantFrom('es', 'pt-BR', 'zh-Hant', 'no');
  const expression = fc
    .record({ text: field, meaning: field, example: field, reading: field, langCode })
    .map((typed) => expressionFieldsSchema.safeParse(typed).data)
    .filter(Boolean)
    .map((fields) => ({ ...fields, example: fields.example || null, reading: fields.reading || null }));
  fc.assert(
    fc.property(fc.array(expression, { maxLength: 4 }), (entries) => {
      const file = writers[format].start + writers[format].rows(entries);
      expect(read(file, { lang: 'de' })).toEqual({ entries, skipped: [] });
    }),
    { numRuns: 500 },
  );
});

test('any text is either read or refused with a cause', () => {
  fc.assert(
    fc.property(fc.string({ unit: awkward, maxLength: 40, size: 'max' }), (file) => {
      expect(refusal(file)).toBeDefined();
    }),
    { numRuns: 500 },
  );
});
