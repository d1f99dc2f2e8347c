import { posix } from 'node:path';
import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { RuleError } from '../../../domain/errors.js';

const MAX_UNPACKED_MEGABYTES = 1000;

const withoutPrefix = name => name.slice(name.indexOf(':') + 1);

const parserFor = handlers => {
  const parser = new SaxesParser({ position: false });
  const open = [];
  const addText = text => handlers.has(open.at(-1)?.name) && (open.at(-1).text += text);
  parser.on('opentag', ({ name, attributes }) =>
    open.push({ name: withoutPrefix(name), attributes, text: '', parent: open.at(-1) })
  );
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const element = open.pop();
    handlers.get(element.name)?.(element);
  });
  return parser;
};

/**
 * Opens an XLSX file, which is a ZIP of XML parts.
 * - `read(path, handlers)` streams a part, and keeps none of it. As each element ends, the handler
 *   with its name gets its `{ attributes, text, parent }`.
 * - `linksOf(path)` gives the `{ id, type, path }` of the parts that one refers to.
 */
export const openParts = async bytes => {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = new Map();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
  let unpacked = 0;

  const read = async (path, handlers) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) throw new Error(`it has no ${path}`);
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
      const message = `The workbook unpacks to over ${MAX_UNPACKED_MEGABYTES} MB. Save it as CSV.`;
      throw new RuleError('invalid', message);
    }
    const parser = parserFor(new Map(Object.entries(handlers)));
    const decoder = new TextDecoder();
    let checksum = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      parser.write(decoder.decode(chunk, { stream: true }));
    }
    parser.close();
    if (checksum !== entry.crc32) throw new Error(`${path} is damaged`);
  };

  const linksOf = async path => {
    const { dir, base } = posix.parse(path);
    const links = [];
    await read(posix.join(dir, '_rels', `${base}.rels`), {
      Relationship: ({ attributes: { Id, Type, Target } }) =>
        links.push({
          id: Id,
          type: posix.basename(Type),
          path: posix.resolve('/', dir, Target).slice(1),
        }),
    });
    return links;
  };

  return { read, linksOf };
};
