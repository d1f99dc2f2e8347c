import { RuleError } from '../../domain/errors.js';
import { searchKey } from '../../domain/searchKey.js';
import { splitCurrency } from './currencyMarks.js';
import { splitUnit } from './unitMarks.js';

// prettier-ignore
const TITLES = {
  name: [
    'name', 'product', 'product name', 'item', 'item name', 'title',
    'название', 'наименование', 'товар', 'товары', 'наименование товаров',
    'название товара', 'наименование товара', 'номенклатура',
    'nomi', 'nom', 'mahsulot', 'mahsulot nomi', 'tovar nomi',
  ],
  barcode: [
    'barcode', 'ean', 'ean13', 'upc', 'gtin',
    'штрихкод', 'штрихкод ean13', 'шк', 'баркод', 'shtrix kod', 'shtrix kodi',
  ],
  unit: [
    'unit', 'units', 'unit of measure', 'uom',
    'ед', 'ед изм', 'единица', 'единица измерения',
    'birlik', 'birligi', "o'lchov", "o'lchov birligi",
  ],
  salePrice: [
    'price', 'sale price', 'sales price', 'selling price', 'retail price',
    'unit price', 'price per unit',
    'цена', 'цена продажи', 'продажная цена', 'розничная цена', 'цена розничная', 'розница',
    'цена за ед', 'цена за единицу', 'цена за шт', 'цена: цена продажи', 'цена: розничная цена',
    'narx', 'narxi', 'sotuv narxi', 'sotish narxi', 'sotuv narx', 'chakana narx', 'chakana narxi',
  ],
  minPrice: [
    'min', 'minimum', 'min price', 'minimum price',
    'минимум', 'мин цена', 'минимальная цена', 'цена минимальная', 'мин цена продажи',
    'min narx', 'min narxi', 'minimal narx', 'minimal narxi', 'eng kam narx', 'eng past narx',
    'eng kam narxi', 'eng past narxi',
  ],
  installmentPrice: [
    'installment', 'installment price', 'instalment', 'instalment price',
    'рассрочка', 'цена в рассрочку', 'цена рассрочки', 'в рассрочку',
    'nasiya', 'nasiya narx', 'nasiya narxi',
    'muddatli narx', "muddatli to'lov narxi", "bo'lib to'lash narxi",
  ],
  priceCurrency: ['currency', 'price currency', 'валюта', 'валюта (цена продажи)', 'valyuta', 'valyutasi'],
  cost: [
    'cost', 'cost price', 'unit cost', 'cost per item', 'purchase price',
    'себестоимость', 'закупочная цена', 'цена закупки', 'цена поставки', 'цена прихода', 'приходная цена',
    'tannarx', 'tannarxi', 'kelish narxi', 'kirim narxi', 'xarid narxi',
  ],
  costCurrency: ['cost currency', 'валюта закупки', 'валюта (закупочная цена)', 'tannarx valyutasi'],
  qty: [
    'qty', 'quantity', 'opening qty', 'opening quantity', 'opening stock', 'stock', 'in stock',
    'stock qty', 'stock quantity', 'on hand', 'qty on hand', 'quantity on hand',
    'количество', 'кол-во', 'остаток', 'начальный остаток', 'остатки', 'остаток на складе',
    'miqdor', 'miqdori', 'soni', 'qoldiq', "qoldig'i", "boshlang'ich qoldiq",
  ],
  serialTracked: ['serial tracked', 'серийный учёт', 'серийный', 'zavod raqamli', 'seriyali'],
};

/** A word or title without its case, script, spaces and punctuation. */
const wordKey = text => searchKey(text).replaceAll(' ', '');

/** Turns `{ meaning: [spellings] }` into a function from any spelling to its meaning. */
export const vocabulary = spellings => {
  const meanings = new Map(
    Object.entries(spellings).flatMap(([meaning, words]) => words.map(w => [wordKey(w), meaning]))
  );
  return text => meanings.get(wordKey(text));
};

const fieldOf = vocabulary(TITLES);
const LONGEST_TITLE = 80;

/** The titles that pairs such as `price=Опт` give, by field. An empty one leaves its field unread. */
export const readNamedColumns = pairs =>
  new Map(
    pairs.map(pair => {
      const [, meaning = '', title] = /^(.*?)=(.*)$/s.exec(pair) ?? [];
      if (fieldOf(meaning)) return [fieldOf(meaning), title.trim()];
      const meanings = Object.values(TITLES)
        .map(([first]) => first)
        .join(', ');
      throw new RuleError('invalid', `Write --column as MEANING=TITLE, with one of: ${meanings}.`);
    })
  );

const comparable = title => title.normalize('NFKC').toLowerCase().replace(/\s/g, '');

// Whole titles only: "Cost price" must never pass for the price. A shop's name may follow in brackets.
export const readTitle = title => {
  if (title.length > LONGEST_TITLE) return {};
  const { rest, currency } = splitCurrency(title.replace(/[(),_]/g, ' '));
  const { rest: counted, unit } = splitUnit(rest.replace(/]$/, ''));
  if (fieldOf(counted) === 'qty') return { unit, field: 'qty' };
  return { currency, field: fieldOf(rest) ?? fieldOf(rest.replace(/\[.*]$/, '')) };
};

/** Reads a row as column titles: `[{ index, title, field?, currency?, unit? }]`. `named` ones win. */
export const readTitles = (cells, named) =>
  cells.flatMap((cell, index) => {
    const title = String(cell).trim();
    if (title === '') return [];
    const read = readTitle(title);
    const [field] = [...named].find(([, given]) => comparable(given) === comparable(title)) ?? [];
    return {
      ...read,
      index,
      title,
      field: field ?? (named.has(read.field) ? undefined : read.field),
    };
  });

/** Whether these titles name the two columns that every catalogue needs. */
export const hasNeededTitles = columns =>
  ['name', 'salePrice'].every(field => columns.some(column => column.field === field));
